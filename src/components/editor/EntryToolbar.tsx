import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/styles/tokens';

import { GripVertical, Trash } from '../common/icons';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { WordTiles } from './WordTiles';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  number: number;
  word: string;
  isInvalid: boolean;
  onDrag(): void;
  /** What a screen reader offers in place of dragging. */
  onMove(by: 1 | -1): void;
  onDelete(): void;
}

/** The top of a row: its drag handle, its cleaned word and its delete button. */
export function EntryToolbar({ number, word, isInvalid, onDrag, onMove, onDelete }: Props) {
  return (
    <View style={styles.toolbar}>
      <Pressable
        role="button"
        aria-label={`Reorder word ${number}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPressIn={() => {
          Keyboard.dismiss();
          onDrag();
        }}
        style={styles.control}
      >
        <GripVertical aria-hidden size={20} color={colors.muted} />
      </Pressable>
      <View style={styles.word}>
        {word ? (
          <WordTiles word={word} isInvalid={isInvalid} />
        ) : (
          <Text aria-hidden variant="small" color="placeholder">
            Word {number}
          </Text>
        )}
      </View>
      <Tappable aria-label={`Delete word ${number}`} onPress={onDelete} style={styles.control}>
        <Trash aria-hidden size={19} color={colors.muted} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  control: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  word: { flex: 1, justifyContent: 'center', paddingVertical: space.s },
});
