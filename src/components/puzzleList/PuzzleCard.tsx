import { StyleSheet, View } from 'react-native';

import { counted } from '@/model/counted';
import { displayTitle, filledEntries, type WordList } from '@/model/wordList';
import { shared } from '@/styles/shared';
import { colors, faded, radius, space } from '@/styles/tokens';

import { Check, ChevronRight } from '../common/icons';
import { Text } from '../common/Text';
import { editedLabel } from './editedLabel';
import { GridThumbnail } from './GridThumbnail';

export function PuzzleCard({ list, now }: { list: WordList; now: Date }) {
  const isGenerated = list.status === 'generated';
  return (
    <View style={[shared.card, styles.card]}>
      <GridThumbnail layout={isGenerated ? list.puzzle : null} />
      <View style={styles.summary}>
        <Text variant="title" color={list.title.trim() ? 'text' : 'muted'} numberOfLines={2}>
          {displayTitle(list)}
        </Text>
        <Text variant="small" color="muted">
          {counted(filledEntries(list).length, 'word')} · {editedLabel(list.updatedAt, now)}
        </Text>
        {isGenerated && (
          <View style={styles.badge}>
            <Check aria-hidden size={14} color={colors.done} />
            <Text variant="label" color="done" maxFontSizeMultiplier={1.5}>
              Generated
            </Text>
          </View>
        )}
      </View>
      <ChevronRight aria-hidden size={20} color={colors.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.m },
  summary: { flex: 1, gap: 2, marginLeft: 14 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginTop: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: faded(colors.done, 0.12),
  },
});
