import type { EntryText } from './wordList';

export const SAMPLE_TITLE = 'Our Solar System';

export const SAMPLE_ENTRIES: readonly EntryText[] = [
  { rawWord: 'PLANET', clue: 'Earth is one' },
  { rawWord: 'ORBIT', clue: 'The Moon’s path around us' },
  { rawWord: 'COMET', clue: 'Icy visitor with a glowing tail' },
  { rawWord: 'SATURN', clue: 'It wears the grandest rings' },
  { rawWord: 'CRATER', clue: 'Dent left by a crashing space rock' },
  { rawWord: 'ECLIPSE', clue: 'When the Moon hides the Sun' },
  { rawWord: 'METEOR', clue: 'A shooting star, to a scientist' },
  { rawWord: 'TELESCOPE', clue: 'It brings the night sky closer' },
];
