const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const SPELLED = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const LONGEST_PADDING = 6;

const digitsBy = (names: string[]): Map<string, string> => new Map(names.map((name, at) => [name, String(at + 1)]));
const ROMAN_DIGITS = digitsBy(ROMAN);
const SPELLED_DIGITS = digitsBy(SPELLED);

export const isDigits = (word: string): boolean => /^\d+$/.test(word);

/** "vii" and "07" become "7". A lone I, V or X stays: Mega Man X is not Mega Man 10. */
export function plainNumber(word: string): string {
  if (word.startsWith('0')) return word.replace(/^0+(?=\d+$)/, '');
  return (word.length > 1 && ROMAN_DIGITS.get(word)) || word;
}

/** The other ways to write the number that a word stands for. Empty where it is no number. */
export function otherNumerals(word: string): string[] {
  const digits = isDigits(word) ? plainNumber(word) : (ROMAN_DIGITS.get(word) ?? SPELLED_DIGITS.get(word));
  if (digits === undefined) return [];
  const forms = [digits, ROMAN[Number(digits) - 1], SPELLED[Number(digits) - 1]];
  if (isDigits(word))
    for (let width = digits.length + 1; width <= LONGEST_PADDING; width++) forms.push(digits.padStart(width, '0'));
  return forms.filter((form): form is string => form !== undefined && form !== word);
}
