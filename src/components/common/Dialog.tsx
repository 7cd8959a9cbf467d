import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shared } from '@/styles/shared';
import { colors, radius, space } from '@/styles/tokens';

interface Props {
  label: string;
  /** Android's Back, and Escape. */
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ label, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const paddingVertical = Math.max(top, bottom, space.gutter);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrim}
        contentContainerStyle={[styles.centre, { paddingVertical }]}
      >
        <View onAccessibilityEscape={onClose} style={[shared.card, styles.dialog]}>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    gap: space.gutter,
    padding: 20,
    borderRadius: radius.dialog,
  },
});
