import { deburr } from 'es-toolkit/string/deburr';

// Only letters and digits are folded: NFKD would spell the sign ™ as the letters TM.
const foldedCharacters = (typed: string) =>
  deburr(
    typed
      .replace(/[^\p{L}\p{N}]/gu, '')
      .normalize('NFKD')
      .toLowerCase(),
  ).toUpperCase();

/** The letters that go in the grid: "Crème brûlée!" becomes CREMEBRULEE. */
export const cleanWord = (typed: string) => foldedCharacters(typed).replace(/[^A-Z]/g, '');

/** Whether cleaning drops something that the person might miss: a digit or another script. */
export const losesCharacters = (typed: string) =>
  /(?![A-Z])[\p{Lu}\p{Ll}\p{Lo}\p{N}]/u.test(foldedCharacters(typed));
