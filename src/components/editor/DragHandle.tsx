import { Keyboard, Pressable, type ViewStyle, type StyleProp } from 'react-native';

import { colors } from '@/styles/tokens';

import { GripVertical } from '../common/icons';

const ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  label: string;
  onDrag(): void;
  onMove(by: 1 | -1): void;
  style: StyleProp<ViewStyle>;
}

export function DragHandle({ label, onDrag, onMove, style }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={() => {
        Keyboard.dismiss();
        onDrag();
      }}
      style={style}
    >
      <GripVertical aria-hidden size={20} color={colors.muted} />
    </Pressable>
  );
}
