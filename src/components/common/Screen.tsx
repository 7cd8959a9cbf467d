import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { shared } from '@/styles/shared';
import { colors } from '@/styles/tokens';

/** The backdrop of every screen. Content keeps clear of the home bar itself, to scroll under it. */
export function Screen({ children }: { children?: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const glowId = useId();
  return (
    <LinearGradient
      colors={[colors.backdropTop, colors.backdrop]}
      locations={[0, 0.42]}
      style={shared.fill}
    >
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.violet} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.violet} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="88%" cy={0} rx="90%" ry={230} fill={`url(#${glowId})`} />
      </Svg>
      <View style={[shared.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </LinearGradient>
  );
}
