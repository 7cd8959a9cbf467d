import { StyleSheet, View } from 'react-native';

import { shared } from '@/styles/shared';
import { colors, faded, radius, space } from '@/styles/tokens';

import type { Icon } from './icons';
import { Text } from './Text';

export function IconRow({
  icon: RowIcon,
  title,
  detail,
}: {
  icon: Icon;
  title: string;
  detail?: string;
}) {
  return (
    <View accessible style={styles.row}>
      <View style={[shared.centred, styles.icon]}>
        <RowIcon aria-hidden size={20} color={colors.accent} />
      </View>
      <View style={shared.fill}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  icon: {
    width: 36,
    height: 36,
    borderRadius: radius.field,
    backgroundColor: faded(colors.accent, 0.1),
  },
});
