import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { size, space } from '@/styles/tokens';

import { HEADER_TEXT_SCALE, HeaderBar } from './HeaderBar';
import { ChevronLeft, X } from './icons';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const EXIT_ICONS = { Back: ChevronLeft, Close: X };

interface Props {
  title: string;
  subtitle?: string;
  exit?: keyof typeof EXIT_ICONS;
}

export function TitledHeader({ title, subtitle, exit = 'Back' }: Props) {
  const goBack = useGoBack();
  return (
    <HeaderBar>
      <RoundButton label={exit} icon={EXIT_ICONS[exit]} onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" centred maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="muted"
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // The margin mirrors the button, which centres the title on the screen.
  titles: { flex: 1, gap: 2, marginRight: size.target + space.s },
});
