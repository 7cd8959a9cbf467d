import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shared } from '@/styles/shared';
import { colors, space } from '@/styles/tokens';

/** A screen's messages and buttons, within reach of the thumb. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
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
  content: { gap: space.s, paddingHorizontal: space.gutter, paddingVertical: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
