/** Latin letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
};

/** Returns `text` as lowercase words without accents or punctuation, separated by single spaces. */
export function foldText(text: string): string {
  return text
    .replace(/[™®©℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻʼʾʿ]/g, '')
    .replace(/[ßæœøłđðþħıə]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s!-/:-@[-_{-~«»¡¿·\u2010-\u2027]+/g, ' ')
    .trim();
}
