import { StyleSheet, View } from 'react-native';

import {
  MAX_CLUE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WORD_LENGTH,
  MAX_WORDS,
  MIN_WORD_LENGTH,
  MIN_WORDS,
} from '@/model/limits';
import { colors, space } from '@/styles/tokens';

import { Text } from '../common/Text';

const LIMITS = [
  ['Words in a puzzle', `${MIN_WORDS} to ${MAX_WORDS}`],
  ['Letters in a word', `${MIN_WORD_LENGTH} to ${MAX_WORD_LENGTH}`],
  ['Clue', `up to ${MAX_CLUE_LENGTH} characters`],
  ['Title', `up to ${MAX_TITLE_LENGTH} characters`],
];

export function Help() {
  return (
    <>
      {LIMITS.map(([name, limit]) => (
        <View key={name} accessible style={styles.limit}>
          <Text>{name}</Text>
          <Text color="muted">{limit}</Text>
        </View>
      ))}
      <Text variant="small" color="muted">
        Words keep letters only, so “ice cream” becomes ICECREAM. Longer words with common letters
        interlock most easily.
      </Text>
      <Text variant="small" color="muted">
        Deleting the app deletes its lists. Restore purchase brings back only the unlock.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  limit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardEdge,
  },
});
