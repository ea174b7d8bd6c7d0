/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
/** Most names are plain words with single spaces, and a server folds them all as it starts. */
const NOTHING_TO_FOLD = /^[A-Za-z\d]+(?: [A-Za-z\d]+){0,7}$/;

/** Text without case, accents or apostrophes, as words: "Jérôme O'Dell-Roy" is jerome, odell, roy. */
export function foldedWords(text: string): string[] {
  if (NOTHING_TO_FOLD.test(text)) return text.toLowerCase().split(' ');
  return (
    text
      .replace(/['’‘`´ʼ]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replace(UNSPLIT, letter => PLAIN[letter] ?? letter)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Whether each of the `starts` begins one of the `words`. Both are folded. */
export function beginsWords(starts: readonly string[], words: readonly string[]): boolean {
  return starts.every(start => words.some(word => word.startsWith(start)));
}
