import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useMaker } from '@/hooks/useStores';
import { losesCharacters } from '@/model/cleanWord';
import { MAX_CLUE_LENGTH } from '@/model/limits';
import { moveEntry, setEntryText, type ListEdit } from '@/model/listEdits';
import type { Entry } from '@/model/wordList';
import { shared } from '@/styles/shared';
import { colors, glow } from '@/styles/tokens';

import { EntryToolbar } from './EntryToolbar';
import type { Message } from './FieldMessage';
import { rowMarks } from './rowMarks';
import type { RowScroller } from './rowScroller';
import { TextField } from './TextField';
import { useShownError } from './useShownError';

const LETTERS_ONLY: Message = { tone: 'muted', text: 'Only the letters A–Z go in the grid' };
const caution = (text?: string): Message | undefined =>
  text ? { tone: 'caution', text } : undefined;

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
  onDelete(entryId: string): void;
}

export function EntryCard(props: EntryCardProps) {
  const { entry, position, isDragged, autoFocus, scroller, onEdit, onDrag, onDelete } = props;
  const { id, rawWord, word, clue } = entry;
  const card = useRef<View>(null);
  const wordInput = useRef<TextInput>(null);
  const clueInput = useRef<TextInput>(null);
  const [isInWord, setIsInWord] = useState(false);
  const [isInClue, setIsInClue] = useState(false);
  const isInRow = isInWord || isInClue;
  const wordError = useShownError(props.wordError, rawWord, isInRow);
  const clueError = useShownError(props.clueError, clue, isInRow);
  const marks = useMaker(({ setback }) => rowMarks(setback, word));

  useEffect(
    () => scroller.attachRow(id, { card: card.current, wordInput: wordInput.current }),
    [scroller, id],
  );
  useEffect(
    () => (isInRow ? scroller.follow(id, isInClue ? 'bottom' : 'top') : undefined),
    [scroller, id, isInRow, isInClue],
  );

  return (
    <View
      ref={card}
      style={[shared.card, styles.card, marks && styles.marked, isDragged && styles.dragged]}
    >
      <EntryToolbar
        number={position + 1}
        word={word}
        isInvalid={wordError !== undefined}
        onDrag={onDrag}
        onMove={(by) => onEdit(moveEntry(position, position + by))}
        onDelete={() => onDelete(id)}
      />
      <View style={styles.fields}>
        <TextField
          ref={wordInput}
          label={`Word ${position + 1}`}
          placeholder="Word"
          value={rawWord}
          error={wordError}
          note={caution(marks?.word) ?? (losesCharacters(rawWord) ? LETTERS_ONLY : undefined)}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(text) => onEdit(setEntryText(id, { rawWord: text }))}
          onFocusChange={setIsInWord}
          onSubmitEditing={() => clueInput.current?.focus()}
        />
        <TextField
          ref={clueInput}
          label={`Clue ${position + 1}`}
          placeholder="Clue"
          variant="body"
          value={clue}
          error={clueError}
          note={caution(marks?.clue)}
          limit={MAX_CLUE_LENGTH}
          multiline
          scrollEnabled={false}
          onChangeText={(text) => onEdit(setEntryText(id, { clue: text }))}
          onFocusChange={setIsInClue}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  marked: { borderColor: colors.caution },
  dragged: { borderColor: colors.accent, ...glow(colors.accent, 18) },
  fields: { gap: 6, paddingHorizontal: 10, paddingBottom: 10 },
});
