import { squaresOf } from '../grid';

test('a square where two words meet is listed once, as a crossing', () => {
  const squares = squaresOf({
    rows: 2,
    cols: 2,
    placements: [
      { word: 'GO', row: 0, col: 0, direction: 'across' },
      { word: 'OX', row: 0, col: 1, direction: 'down' },
    ],
  });

  expect(squares).toEqual([
    { row: 0, col: 0, letter: 'G', isCrossing: false },
    { row: 0, col: 1, letter: 'O', isCrossing: true },
    { row: 1, col: 1, letter: 'X', isCrossing: false },
  ]);
});
