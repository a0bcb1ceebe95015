/** Anything but controls, format characters, marks, separators and blank fillers. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\p{Cc}\p{Cf}\p{Mn}\p{Z}\u115f\u1160\u3164\uffa0\u2800]/u;

/** The server refuses a required text for which this is false. */
export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}
