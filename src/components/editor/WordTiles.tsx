import { StyleSheet, View } from 'react-native';

import { MAX_WORD_LENGTH } from '@/model/limits';
import { colors, faded, fonts } from '@/styles/tokens';

import { Text } from '../common/Text';

// A pasted paragraph would otherwise become thousands of tiles.
const MAX_TILES = MAX_WORD_LENGTH * 2;

function LetterTile({ letter, isInvalid }: { letter: string; isInvalid: boolean }) {
  return (
    <Text
      variant="label"
      color={isInvalid ? 'error' : 'text'}
      centred
      style={[styles.tile, isInvalid && styles.invalid]}
    >
      {letter}
    </Text>
  );
}

/** The cleaned word, as it will stand in the grid. */
export function WordTiles({ word, isInvalid }: { word: string; isInvalid: boolean }) {
  const letters = word.length > MAX_TILES ? `${word.slice(0, MAX_TILES - 1)}…` : word;
  return (
    <View accessible role="img" aria-label={letters} style={styles.word}>
      {[...letters].map((letter, index) => (
        <LetterTile key={index} letter={letter} isInvalid={isInvalid} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  tile: {
    minWidth: 17,
    padding: 1,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: faded(colors.accent, 0.55),
    backgroundColor: faded(colors.accent, 0.12),
    fontFamily: fonts.extrabold,
  },
  invalid: { borderColor: colors.error, backgroundColor: faded(colors.error, 0.1) },
});
