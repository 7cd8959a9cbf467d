import { StyleSheet } from 'react-native';

import { shared } from '@/styles/shared';
import { colors, radius, size } from '@/styles/tokens';

import type { Icon } from './icons';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: Icon;
  onPress(): void;
}

export function RoundButton({ label, icon: ButtonIcon, onPress }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[shared.centred, styles.glass]}>
      <ButtonIcon aria-hidden size={22} color={colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  glass: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
  },
});
