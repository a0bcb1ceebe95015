/** Combining accents, Hebrew points and Arabic vowel marks. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u065f]/g;

/** Characters without a Unicode decomposition, and what users type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** One code point with its combining marks. */
const CHARACTER_PATTERN = /[\s\S]\p{M}*/gu;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns `text` in a form that compares equal regardless of case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
}

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}

export function containsAllTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => foldedText.includes(term));
}

/** Returns a flag for each UTF-16 code unit of `foldedText`: whether a term covers it. */
function computeMatchMask(
  foldedText: string,
  terms: readonly string[],
): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      mask.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return mask;
}

/** Splits `text` into alternating matched and unmatched segments that concatenate to `text`. */
export function splitByMatches(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  // Folding changes lengths, so each character is folded alone to map offsets back.
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  const foldedCharacters = characters.map(foldText);
  const mask = computeMatchMask(foldedCharacters.join(''), terms);

  const segments: TextSegment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const endOffset = offset + foldedCharacters[index].length;
    const isMatch = mask.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
    offset = endOffset;
  });
  return segments;
}
