import { Text as NativeText, type TextProps } from 'react-native';

import { colors, typography } from '@/styles/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'text', centred, style, ...props }: Props) {
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
