import type { EntryText } from './wordList';

export const SAMPLE_TITLE = 'Our Solar System';

export const SAMPLE_ENTRIES: readonly EntryText[] = [
  { rawWord: 'PLANET', clue: 'Earth is one' },
  { rawWord: 'STAR', clue: 'The Sun is our nearest' },
  { rawWord: 'COMET', clue: 'Icy visitor with a glowing tail' },
  { rawWord: 'SATURN', clue: 'It wears the grandest rings' },
  { rawWord: 'CRATER', clue: 'Dent left by a crashing space rock' },
  { rawWord: 'ECLIPSE', clue: 'When the Moon’s shadow falls on us' },
  { rawWord: 'METEOR', clue: 'Streak of light to wish upon' },
  { rawWord: 'TITAN', clue: 'Giant moon with lakes of methane' },
];
