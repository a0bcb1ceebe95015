import {getCoverInitial} from '../../src/utils/bookCovers';

it.each([
  ['walden', 'W'],
  ['The Art of War', 'A'],
  ['Theory of Colours', 'T'],
  ['“Émile”', 'É'],
  ['五輪書', '五'],
  ['🌅📚', '🌅'],
  ['', ''],
])('gives the title "%s" the cover initial "%s"', (title, expectedInitial) => {
  expect(getCoverInitial(title)).toBe(expectedInitial);
});
