import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useMaker } from '@/hooks/useStores';
import { losesCharacters } from '@/model/cleanWord';
import { MAX_CLUE_LENGTH } from '@/model/limits';
import { moveEntry, setEntryText, type ListEdit } from '@/model/listEdits';
import type { Entry } from '@/model/wordList';
import { shared } from '@/styles/shared';
import { colors, glow, size, space } from '@/styles/tokens';

import { Trash } from '../common/icons';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { DragHandle } from './DragHandle';
import type { Message } from './FieldMessage';
import { rowMarks } from './rowMarks';
import type { RowScroller } from './rowScroller';
import { TextField } from './TextField';
import { useErrorAfterPause } from './useErrorAfterPause';
import { WordTiles } from './WordTiles';

const LETTERS_ONLY: Message = { tone: 'muted', text: 'Only the letters A–Z go in the grid' };
const caution = (text?: string): Message | undefined =>
  text ? { tone: 'caution', text } : undefined;

type Field = 'rawWord' | 'clue';

export interface EntryCardProps {
  entry: Entry;
  position: number;
  wordError?: string;
  clueError?: string;
  isDragged: boolean;
  autoFocus: boolean;
  scroller: RowScroller;
  onEdit(edit: ListEdit): void;
  onDrag(): void;
  onDelete(entry: Entry, position: number): void;
}

export function EntryCard(props: EntryCardProps) {
  const { entry, position, isDragged, autoFocus, scroller, onEdit, onDrag, onDelete } = props;
  const { id, rawWord, word, clue } = entry;
  const number = position + 1;
  const card = useRef<View>(null);
  const wordInput = useRef<TextInput>(null);
  const clueInput = useRef<TextInput>(null);
  const [focused, setFocused] = useState<Field>();
  const [touched, setTouched] = useState({ rawWord: rawWord !== '', clue: clue !== '' });

  // Someone who is still in this row may be on their way to the field they have not typed in.
  const isAwaited = (field: Field) => focused !== undefined && !touched[field];
  const wordError = useErrorAfterPause(props.wordError, rawWord, isAwaited('rawWord'));
  const clueError = useErrorAfterPause(props.clueError, clue, isAwaited('clue'));
  const marks = useMaker(({ setback }) => rowMarks(setback, word));
  const isMarked = Boolean(marks.word ?? marks.clue);

  useEffect(
    () => scroller.attachRow(id, { card: card.current, wordInput: wordInput.current }),
    [scroller, id],
  );
  useEffect(
    () => focused && scroller.follow(id, focused === 'clue' ? 'bottom' : 'top'),
    [scroller, id, focused],
  );

  const fieldProps = (field: Field) => ({
    value: entry[field],
    onFocus: () => setFocused(field),
    onBlur: () => setFocused((current) => (current === field ? undefined : current)),
    onChangeText: (text: string) => {
      setTouched((before) => ({ ...before, [field]: true }));
      onEdit(setEntryText(id, { [field]: text }));
    },
  });

  return (
    <View
      ref={card}
      style={[shared.card, styles.card, isMarked && styles.marked, isDragged && styles.dragged]}
    >
      <View style={styles.top}>
        <DragHandle
          label={`Reorder word ${number}`}
          onDrag={onDrag}
          onMove={(by) => onEdit(moveEntry(position, position + by))}
          style={[shared.centred, styles.control]}
        />
        <View style={styles.tiles}>
          {word ? (
            <WordTiles word={word} isInvalid={wordError !== undefined} />
          ) : (
            <Text aria-hidden variant="small" color="placeholder">
              Word {number}
            </Text>
          )}
        </View>
        <Tappable
          aria-label={`Delete word ${number}`}
          onPress={() => onDelete(entry, position)}
          style={[shared.centred, styles.control]}
        >
          <Trash aria-hidden size={19} color={colors.muted} />
        </Tappable>
      </View>

      <View style={styles.fields}>
        <TextField
          {...fieldProps('rawWord')}
          ref={wordInput}
          label={`Word ${number}`}
          placeholder="Word"
          error={wordError}
          note={caution(marks.word) ?? (losesCharacters(rawWord) ? LETTERS_ONLY : undefined)}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => clueInput.current?.focus()}
        />
        <TextField
          {...fieldProps('clue')}
          ref={clueInput}
          label={`Clue ${number}`}
          placeholder="Clue"
          variant="body"
          error={clueError}
          note={caution(marks.clue)}
          limit={MAX_CLUE_LENGTH}
          multiline
          scrollEnabled={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  marked: { borderColor: colors.caution },
  dragged: { borderColor: colors.accent, ...glow(colors.accent, 18) },
  top: { flexDirection: 'row' },
  control: { width: size.target, height: size.target },
  tiles: { flex: 1, justifyContent: 'center', paddingVertical: space.s },
  fields: { gap: 6, paddingHorizontal: 10, paddingBottom: 10 },
});
