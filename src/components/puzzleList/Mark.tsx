import { StyleSheet, View } from 'react-native';

import { colors, faded } from '@/styles/tokens';

import { BrightFill } from '../common/BrightFill';

// A C of seven tiles, whose two corners (X) are crossings.
const ROWS = ['Xoo', 'o', 'Xoo'];
const CORNER = 2.5;

export function Mark() {
  return (
    <View aria-hidden style={styles.mark}>
      {ROWS.map((tiles, row) => (
        <View key={row} style={styles.row}>
          {[...tiles].map((tile, col) => (
            <View key={col} style={[styles.tile, tile === 'o' && styles.outlined]}>
              {tile === 'X' && <BrightFill diagonal radius={CORNER} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { gap: 2, marginHorizontal: 2 },
  row: { flexDirection: 'row', gap: 2 },
  tile: { width: 9, height: 9, borderRadius: CORNER },
  outlined: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: faded(colors.accent, 0.14),
  },
});
