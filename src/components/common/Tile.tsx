import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { shared } from '@/styles/shared';
import { colors, faded, fonts, glow } from '@/styles/tokens';

import { BrightFill } from './BrightFill';

interface Props {
  letter: string;
  side: number;
  look: 'letter' | 'crossing' | 'waiting';
  style: ViewStyle;
}

/** One large neon square of a picture. */
export function Tile({ letter, side, look, style }: Props) {
  const borderRadius = side * 0.22;
  const color = look === 'crossing' ? colors.onBright : colors.text;
  return (
    <View
      style={[shared.centred, styles[look], { width: side, height: side, borderRadius }, style]}
    >
      {look === 'crossing' && <BrightFill diagonal radius={borderRadius} />}
      {look === 'letter' && (
        <LinearGradient
          colors={[faded(colors.accent, 0.02), faded(colors.accent, 0.2)]}
          style={[StyleSheet.absoluteFill, { borderRadius: borderRadius - EDGE }]}
        />
      )}
      {look !== 'waiting' && (
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fonts.extrabold, fontSize: side * 0.52, color }}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const EDGE = 2;

const styles = StyleSheet.create({
  letter: {
    borderWidth: EDGE,
    borderColor: colors.accent,
    backgroundColor: colors.field,
    ...glow(colors.accent, 12),
  },
  crossing: glow(colors.pink, 22),
  waiting: { borderWidth: EDGE, borderStyle: 'dashed', borderColor: colors.fieldEdge },
});
