import { cleanWord, losesCharacters } from '../cleanWord';

test.each([
  ['Ice-cream!', 'ICECREAM'],
  ['  ice\u00a0 cream\t', 'ICECREAM'],
  ['piñata', 'PINATA'],
  ['cafe\u0301', 'CAFE'],
  ['O’Brien', 'OBRIEN'],
  ['Hawaiʻi', 'HAWAII'],
  ['Łódź', 'LODZ'],
  ['smør', 'SMOR'],
  ['ærlig', 'AERLIG'],
  ['sœur', 'SOEUR'],
  ['Strauß', 'STRAUSS'],
  ['STRAUẞ', 'STRAUSS'],
  ['ĐIỆN', 'DIEN'],
  ['kırmızı', 'KIRMIZI'],
  ['İstanbul', 'ISTANBUL'],
  ['ｃａｔ', 'CAT'],
  ['ﬁsh', 'FISH'],
  ['Frisbee™', 'FRISBEE'],
  ['cake 🎂', 'CAKE'],
])('%s becomes %s without a note', (typed, cleaned) => {
  expect([cleanWord(typed), losesCharacters(typed)]).toEqual([cleaned, false]);
});

test.each([
  ['H2O', 'HO'],
  ['H₂O', 'HO'],
  ['кот', ''],
  ['猫cat', 'CAT'],
])('%s becomes "%s" with a note, since a digit or a letter is lost', (typed, cleaned) => {
  expect([cleanWord(typed), losesCharacters(typed)]).toEqual([cleaned, true]);
});
