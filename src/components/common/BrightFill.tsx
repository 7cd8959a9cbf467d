import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors } from '@/styles/tokens';

/** Paints its parent in the gradient of the main action and of a crossing. */
export function BrightFill({ radius, diagonal }: { radius: number; diagonal?: boolean }) {
  return (
    <LinearGradient
      colors={[colors.pink, colors.violet]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: diagonal ? 1 : 0 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
