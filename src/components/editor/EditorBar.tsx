import { StyleSheet } from 'react-native';

import { useList, useMaker } from '@/hooks/useStores';
import { MAX_WORD_LENGTH } from '@/model/limits';
import type { Entry } from '@/model/wordList';

import { ActionBar, ButtonRow } from '../common/ActionBar';
import { Button } from '../common/Button';
import { Hint } from '../common/Hint';
import { Plus, Trash } from '../common/icons';
import { Notice } from '../common/Notice';
import { SaveFailedNotice } from '../common/SaveFailedNotice';
import { SetbackNotice } from '../making/SetbackNotice';
import { CostNote } from './CostNote';
import { blockerHint } from './editorHints';
import type { useRowActions } from './useRowActions';

const nameOf = ({ word }: Entry) => (word && word.length <= MAX_WORD_LENGTH ? word : 'a row');

interface Props {
  listId: string;
  rows: ReturnType<typeof useRowActions>;
  onMakePuzzle(): void;
}

export function EditorBar({ listId, rows, onMakePuzzle }: Props) {
  const blocker = useList(listId, blockerHint);
  const hasSetback = useMaker(({ setback }) => setback !== null);
  const isBlocked = blocker !== undefined;
  return (
    <ActionBar>
      <SaveFailedNotice />
      {rows.lastDeleted && (
        <Notice
          tone="accent"
          icon={Trash}
          message={`Deleted ${nameOf(rows.lastDeleted)}`}
          action={{ label: 'Undo', onPress: rows.undo }}
        />
      )}
      <SetbackNotice listId={listId} onRetry={onMakePuzzle} />
      {isBlocked && <Hint>{blocker}</Hint>}
      {!hasSetback && <CostNote listId={listId} place="bar" />}
      <ButtonRow>
        <Button
          kind="second"
          label="Add word"
          icon={Plus}
          disabled={!rows.hasRoom}
          onPress={rows.add}
          style={styles.add}
        />
        <Button
          label="Make Puzzle"
          disabled={isBlocked}
          onPress={onMakePuzzle}
          style={styles.make}
        />
      </ButtonRow>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  add: { flexGrow: 1 },
  make: { flexGrow: 8 },
});
