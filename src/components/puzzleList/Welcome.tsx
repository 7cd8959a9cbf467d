import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Layout } from '@/model/grid';
import { space } from '@/styles/tokens';

import { Headline } from '../common/Headline';
import { TileCrossword } from '../common/TileCrossword';

const PICTURE: Layout = {
  rows: 4,
  cols: 5,
  placements: [
    { word: 'CLUE', row: 0, col: 2, direction: 'down' },
    { word: 'PRESS', row: 3, col: 0, direction: 'across' },
  ],
};

export function Welcome() {
  const isShort = useWindowDimensions().height < 700;
  return (
    <View style={[styles.welcome, !isShort && styles.roomy]}>
      <TileCrossword layout={PICTURE} tileSide={isShort ? 36 : 49} />
      <Headline title="No puzzles yet">
        Turn your own words and clues into a crossword that’s ready to print.
      </Headline>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.l },
  roomy: { gap: 36, paddingBottom: 72 },
});
