import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { shared } from '@/styles/shared';
import { colors, radius } from '@/styles/tokens';

import { BrightFill } from '../common/BrightFill';

/** Glides to `target` (0 to 1) on the UI thread, so that it takes no time from the search. */
export function ProgressBar({ target, duration }: { target: number; duration: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(target, { duration, easing: Easing.out(Easing.quad) }));
  }, [progress, target, duration]);
  const filled = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View role="progressbar" aria-label="Making the puzzle" style={styles.track}>
      <Animated.View style={[shared.fill, filled]}>
        <BrightFill radius={radius.round} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.field },
});
