import {coverColors} from '../theme/colors';

const LEADING_ARTICLE_PATTERN = /^(the|an?)\s+/i;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const HASH_MULTIPLIER = 101;
const HASH_MODULUS = 1_000_003;

export function getCoverColor(title: string): string {
  let hash = 0;
  for (const character of title.trim()) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return coverColors[hash % coverColors.length];
}

/** Returns the first letter or digit after a leading English article, else the first code point. */
export function getCoverInitial(title: string): string {
  const text = title.trim().replace(LEADING_ARTICLE_PATTERN, '');
  const [initial = ''] =
    text.match(LETTER_OR_DIGIT_PATTERN) ?? Array.from(text);
  return initial.toUpperCase();
}
