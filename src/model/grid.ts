export const DIRECTIONS = ['across', 'down'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Rows and columns count from 0, at the top left. */
export interface PlacedWord {
  word: string;
  row: number;
  col: number;
  direction: Direction;
}

export interface NumberedWord extends PlacedWord {
  number: number;
}

/** Interlocked words and the smallest rectangle around them. */
export interface Layout<Word extends PlacedWord = PlacedWord> {
  rows: number;
  cols: number;
  placements: readonly Word[];
}

export type Grid = Layout<NumberedWord>;

export interface Square {
  row: number;
  col: number;
  letter: string;
  isCrossing: boolean;
}

const STEP: Record<Direction, { rows: number; cols: number }> = {
  across: { rows: 0, cols: 1 },
  down: { rows: 1, cols: 0 },
};

/** Every square that holds a letter, once, in the order in which the words spell them. */
export function squaresOf({ cols, placements }: Layout): Square[] {
  const squares = new Map<number, Square>();
  for (const placement of placements) {
    const step = STEP[placement.direction];
    [...placement.word].forEach((letter, index) => {
      const row = placement.row + step.rows * index;
      const col = placement.col + step.cols * index;
      const key = row * cols + col;
      squares.set(key, { row, col, letter, isCrossing: squares.has(key) });
    });
  }
  return [...squares.values()];
}
