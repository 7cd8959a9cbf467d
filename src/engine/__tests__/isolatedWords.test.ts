import { isolatedWords } from '../isolatedWords';

it('names the words that share no letter with any other, in list order', () => {
  expect(isolatedWords(['SKY', 'MOM', 'DAD', 'LOVE'])).toEqual(['SKY', 'DAD']);
});

it('names none once each word has a partner', () => {
  expect(isolatedWords(['CAT', 'HAT', 'DOG', 'LOG'])).toEqual([]);
});
