/** Letters that Unicode does not split into a base and an accent, and the quotes that phones type. */
const FOLDED: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};

/** Text without case, accents or stray spaces, for search and order. */
export const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => FOLDED[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** Trimmed text, or null when nothing was typed. */
export const textOrNull = (text: string | null | undefined): string | null => text?.trim() || null;

/**
 * A whole number as people type it: "30", " 30 ", "30.0", "1,200", "1.200" or "1 200".
 * Null for anything else, fractions and negative numbers included.
 */
export const parseWholeNumber = (text: string): number | null => {
  const typed = text.normalize('NFKC').trim();
  if (/^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/.test(typed)) return Number(typed.replace(/\D/g, ''));
  const digits = /^\+?(\d+)([.,]0{0,2})?$/.exec(typed)?.[1];
  return digits === undefined ? null : Number(digits);
};
