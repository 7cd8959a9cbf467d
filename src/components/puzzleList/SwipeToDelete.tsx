import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { shared } from '@/styles/shared';
import { colors, radius, space } from '@/styles/tokens';

import { Trash } from '../common/icons';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

interface Props {
  onPress(): void;
  /** `slideBack` closes the row again, for when the person thinks better of it. */
  onAskToDelete(slideBack: () => void): void;
  children: ReactNode;
}

/** A row that opens on a tap. A swipe, a long press or a screen reader's action asks to delete it. */
export function SwipeToDelete({ onPress, onAskToDelete, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe made with a mouse also ends in a press.
  const isSwiping = useRef(false);
  const askToDelete = () => onAskToDelete(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.row}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={askToDelete}
      renderRightActions={() => (
        <View aria-hidden style={[shared.centred, styles.action]}>
          <Trash size={22} color={colors.onBright} />
          <Text variant="smallStrong" color="onBright">
            Delete
          </Text>
        </View>
      )}
    >
      <Tappable
        onPress={() => isSwiping.current || onPress()}
        onLongPress={() => isSwiping.current || askToDelete()}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={askToDelete}
      >
        {children}
      </Tappable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row spans the gutters, so that it slides off the screen's edge and is not cut before it.
  row: { marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter },
  action: {
    minWidth: 82,
    gap: space.xs,
    marginRight: space.gutter,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.error,
  },
});
