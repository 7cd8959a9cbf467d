import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasElapsed } from '@/hooks/useHasElapsed';
import { shared } from '@/styles/shared';
import { colors, space } from '@/styles/tokens';

// The second half of a double tap on the last screen's button would land on one of these.
const DEAF_AT_FIRST_MS = 350;

/** A screen's messages and buttons, within reach of the thumb. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const isListening = useHasElapsed(DEAF_AT_FIRST_MS);
  return (
    <View style={[styles.bar, { paddingBottom: bottom }, !isListening && styles.deaf]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[shared.column, styles.content]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Buttons side by side, which stack when large text leaves them no room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    // With large text the bar scrolls, and leaves room for the screen above it.
    maxHeight: '55%',
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.cardEdge,
  },
  deaf: { pointerEvents: 'none' },
  content: { gap: space.s, paddingHorizontal: space.gutter, paddingVertical: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
