import * as fc from 'fast-check';

import { pdfFileName } from '../pdfFileName';

test.each([
  ['Grandma’s 80th 🎂', 'Grandma’s 80th 🎂.pdf'],
  ['  Week 3:  "Rocks" / Minerals?', 'Week 3 Rocks Minerals.pdf'],
  ['../../lists', 'lists.pdf'],
  ['100% #1', '100 1.pdf'],
  ['', 'Crossword.pdf'],
  ['...', 'Crossword.pdf'],
])('the title %j is shared as %j', (title, name) => {
  expect(pdfFileName(title)).toBe(name);
});

test('any title gives one visible file name that a file system accepts', () => {
  const titles = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
    fc.string(),
  );
  fc.assert(
    fc.property(titles, (title) => {
      const name = pdfFileName(title);
      expect(name).toMatch(/^[^./\\\0][^/\\\0]*\.pdf$/u);
      expect(new TextEncoder().encode(name.normalize('NFD')).length).toBeLessThanOrEqual(255);
    }),
    { seed: 1, numRuns: 300 },
  );
});
