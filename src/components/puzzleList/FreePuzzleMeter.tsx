import { StyleSheet, View } from 'react-native';

import { useUnlock } from '@/hooks/useStores';
import { FREE_PUZZLES } from '@/model/limits';
import { freePuzzlesLabel, freePuzzlesLeft } from '@/model/quota';
import { shared } from '@/styles/shared';
import { colors, faded, space } from '@/styles/tokens';

import { Text } from '../common/Text';

export function FreePuzzleMeter() {
  const state = useUnlock((whole) => whole);
  if (state.unlocked) return null;
  return (
    <View style={styles.meter}>
      <View style={styles.pips}>
        {Array.from({ length: FREE_PUZZLES }, (_, index) => (
          <View key={index} style={[styles.pip, index < freePuzzlesLeft(state) && styles.unused]} />
        ))}
      </View>
      <Text variant="smallStrong" style={shared.fill}>
        {freePuzzlesLabel(state)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: faded(colors.accent, 0.22),
    backgroundColor: faded(colors.accent, 0.07),
  },
  pips: { flexDirection: 'row', gap: space.xs },
  pip: {
    width: 13,
    height: 13,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: faded(colors.accent, 0.45),
  },
  unused: { backgroundColor: colors.accent },
});
