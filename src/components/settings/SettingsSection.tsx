import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

import { SectionLabel } from '../common/SectionLabel';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={[shared.card, styles.card]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  card: { gap: 10, padding: 14 },
});
