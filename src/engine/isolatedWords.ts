/** The words that share no letter with any other word, and so can cross nothing. */
export function isolatedWords(words: readonly string[]): string[] {
  return words.filter(
    (word, index) => !words.some((other, at) => at !== index && shareLetter(word, other)),
  );
}

function shareLetter(word: string, other: string): boolean {
  return [...word].some((letter) => other.includes(letter));
}
