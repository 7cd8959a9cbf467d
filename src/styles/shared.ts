import { StyleSheet } from 'react-native';

import { colors, radius, size } from './tokens';

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** Keeps content to a centred column in a wide window. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  card: {
    backgroundColor: colors.panel,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
