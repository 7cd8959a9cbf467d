// Judges a grid by drawing it and reading it back. It shares no code with the search.

/** The rows of a layout as text, with a dot for an empty square and a ! where letters clash. */
export function draw({ placements }) {
  const squares = placements.flatMap(({ word, row, col, direction }) =>
    [...word].map((letter, i) =>
      direction === 'across' ? { y: row, x: col + i, letter } : { y: row + i, x: col, letter },
    ),
  );
  const ys = squares.map(({ y }) => y);
  const xs = squares.map(({ x }) => x);
  const [top, left] = [Math.min(...ys), Math.min(...xs)];
  const picture = Array.from({ length: Math.max(...ys) - top + 1 }, () =>
    Array(Math.max(...xs) - left + 1).fill('.'),
  );
  for (const { y, x, letter } of squares) {
    const row = picture[y - top];
    row[x - left] = ['.', letter].includes(row[x - left]) ? letter : '!';
  }
  return picture.map((row) => row.join(''));
}

/** Every run of two or more letters, numbered as a solver would number it. */
function read(picture) {
  const columns = [...picture[0]].map((_, col) => picture.map((row) => row[col]).join(''));
  const runAt = (line, at) => ((line[at - 1] ?? '.') === '.' ? line.slice(at).split('.')[0] : '');
  const runs = [];
  for (let row = 0; row < picture.length; row++) {
    for (let col = 0; col < columns.length; col++) {
      const number = (runs.at(-1)?.number ?? 0) + 1;
      const starting = [
        { word: runAt(picture[row], col), row, col, direction: 'across', number },
        { word: runAt(columns[col], row), row, col, direction: 'down', number },
      ];
      runs.push(...starting.filter(({ word }) => word.length > 1));
    }
  }
  return runs;
}

function isOnePiece(picture) {
  const unseen = picture.map((row) => [...row].map((square) => square !== '.'));
  const flood = (y, x) => {
    if (!unseen[y]?.[x]) return;
    unseen[y][x] = false;
    [-1, 1].forEach((step) => [flood(y + step, x), flood(y, x + step)]);
  };
  flood(0, unseen[0].indexOf(true));
  return !unseen.flat().includes(true);
}

const inWordOrder = (placements) => [...placements].sort((a, b) => (a.word < b.word ? -1 : 1));
const wordsOf = (placements) => placements.map(({ word }) => word).sort();

export function readsAsItsWords(layout) {
  return wordsOf(read(draw(layout))).join() === wordsOf(layout.placements).join();
}

export function measure(layout) {
  const squares = draw(layout).join('');
  const letters = wordsOf(layout.placements).join('');
  return { area: squares.length, crossings: letters.length - squares.replaceAll('.', '').length };
}

export function expectCrossword(grid, words) {
  const picture = draw(grid);
  const runs = read(picture);
  const longestOf = (some) => Math.max(...some.map(({ word }) => word.length));

  expect(wordsOf(runs)).toEqual([...words].sort());
  expect(inWordOrder(grid.placements)).toEqual(inWordOrder(runs));
  expect(isOnePiece(picture)).toBe(true);
  expect([grid.rows, grid.cols]).toEqual([picture.length, picture[0].length]);
  expect(Math.max(grid.rows, grid.cols)).toBeLessThanOrEqual(25);
  expect(longestOf(runs.filter(({ direction }) => direction === 'across'))).toBe(longestOf(runs));
}
