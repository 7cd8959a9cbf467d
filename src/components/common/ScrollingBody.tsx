import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

/** The body of a screen that has no action bar: it fills the height, and scrolls if it must. */
export function ScrollingBody({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.gutter);
  return (
    <ScrollView contentContainerStyle={[shared.column, styles.content, { paddingBottom }, style]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter },
});
