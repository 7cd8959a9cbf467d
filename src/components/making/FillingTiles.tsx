import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { squaresOf, type Layout } from '@/model/grid';

import { TileCrossword } from '../common/TileCrossword';

const PICTURE: Layout = {
  rows: 3,
  cols: 4,
  placements: [
    { word: 'GRID', row: 1, col: 0, direction: 'across' },
    { word: 'ART', row: 0, col: 1, direction: 'down' },
  ],
};
const TILE_MS = 220;
// The full picture rests for a few beats before it starts again.
const BEATS = squaresOf(PICTURE).length + 3;

export function FillingTiles() {
  const isStill = useReducedMotion();
  const [beat, setBeat] = useState(1);
  useEffect(() => {
    if (isStill) return undefined;
    const timer = setInterval(() => setBeat((last) => (last % BEATS) + 1), TILE_MS);
    return () => clearInterval(timer);
  }, [isStill]);
  return <TileCrossword layout={PICTURE} tileSide={42} filled={isStill ? undefined : beat} />;
}
