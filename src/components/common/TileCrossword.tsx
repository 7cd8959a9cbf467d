import { View } from 'react-native';

import { squaresOf, type Layout } from '@/model/grid';

import { Tile } from './Tile';

interface Props {
  layout: Layout;
  tileSide: number;
  /** How many squares show their letter. By default, all do. */
  filled?: number;
}

/** A small crossword as a picture. */
export function TileCrossword({ layout, tileSide, filled = Infinity }: Props) {
  const gap = Math.round(tileSide / 9);
  const pitch = tileSide + gap;
  return (
    <View
      aria-hidden
      style={{
        width: layout.cols * pitch - gap,
        height: layout.rows * pitch - gap,
        alignSelf: 'center',
      }}
    >
      {squaresOf(layout).map(({ row, col, letter, isCrossing }, index) => (
        <Tile
          key={index}
          letter={letter}
          side={tileSide}
          look={index >= filled ? 'waiting' : isCrossing ? 'crossing' : 'letter'}
          style={{ position: 'absolute', top: row * pitch, left: col * pitch }}
        />
      ))}
    </View>
  );
}
