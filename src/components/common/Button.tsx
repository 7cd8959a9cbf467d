import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { shared } from '@/styles/shared';
import { colors, glow, radius, size, space } from '@/styles/tokens';

import { BrightFill } from './BrightFill';
import type { Icon } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABELS = {
  main: { variant: 'action', color: 'onBright' },
  second: { variant: 'title', color: 'text' },
  destructive: { variant: 'action', color: 'onBright' },
  link: { variant: 'strong', color: 'accent' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof LABELS;
  icon?: Icon;
  disabled?: boolean;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon: LabelIcon,
  disabled,
  busy,
  style,
}: Props) {
  const color = disabled ? 'placeholder' : LABELS[kind].color;
  const surface = disabled && kind !== 'link' ? styles.disabled : styles[kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, surface, style]}
    >
      {kind === 'main' && !disabled && <BrightFill radius={radius.card} />}
      <View style={styles.content}>
        {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {LabelIcon && <LabelIcon aria-hidden size={20} color={colors[color]} />}
        <Text variant={LABELS[kind].variant} color={color} centred style={shared.shrink}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s },
  main: glow(colors.pink, 20, 6),
  second: { backgroundColor: colors.secondAction, borderWidth: 1, borderColor: colors.glassEdge },
  destructive: { backgroundColor: colors.error },
  link: { minHeight: size.target, paddingHorizontal: space.xs },
  disabled: { backgroundColor: colors.glass },
});
