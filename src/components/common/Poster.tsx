import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Layout } from '@/model/grid';
import { space } from '@/styles/tokens';

import { Headline } from './Headline';
import { TileCrossword } from './TileCrossword';

const ROOMY_FROM_HEIGHT = 700;

interface Props {
  picture: Layout;
  title: string;
  children: string;
}

/** A picture and a headline that have a screen's body to themselves. */
export function Poster({ picture, title, children }: Props) {
  const isRoomy = useWindowDimensions().height >= ROOMY_FROM_HEIGHT;
  return (
    <View style={[styles.poster, isRoomy && styles.roomy]}>
      <TileCrossword layout={picture} tileSide={isRoomy ? 49 : 36} />
      <Headline title={title}>{children}</Headline>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, justifyContent: 'center', gap: space.l },
  roomy: { gap: 36, paddingBottom: 72 },
});
