import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '@/styles/shared';
import { colors, faded, space } from '@/styles/tokens';

/** A header never scrolls away, so its text grows less than the rest. */
export const HEADER_TEXT_SCALE = 1.3;

export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <View role="banner" style={shared.column}>
      <View style={styles.row}>{children}</View>
      <LinearGradient
        colors={[faded(colors.pink, 0), faded(colors.pink, 0.5), faded(colors.pink, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.rule}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  rule: { height: 1.5 },
});
