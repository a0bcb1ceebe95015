import fc from 'fast-check';
import {
  containsAllTerms,
  foldText,
  parseSearchTerms,
  splitByMatches,
} from '../../src/utils/searchText';

function findMatches(text: string, query: string) {
  return splitByMatches(text, parseSearchTerms(query))
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

describe.each([
  {text: 'Walden', query: 'WAL', match: 'Wal'},
  {text: 'Les Misérables', query: 'miserables', match: 'Misérables'},
  {text: 'A cafe table', query: 'CAFÉ', match: 'cafe'},
  {text: 'A cafe\u0301 table', query: 'cafe', match: 'cafe\u0301'},
  {text: 'Die Straße nach Rom', query: 'strasse', match: 'Straße'},
  {text: 'Die Straße nach Rom', query: 'rom', match: 'Rom'},
  {text: 'Søren Kierkegaard', query: 'soren', match: 'Søren'},
  {text: 'İstanbul', query: 'istanbul', match: 'İstanbul'},
  {text: 'Ο ΛΟΓΟΣ', query: 'λόγος', match: 'ΛΟΓΟΣ'},
  {text: 'Don’t wait', query: "don't", match: 'Don’t'},
  {text: '🌅🌅 Rise early', query: 'early', match: 'early'},
  {text: '千里の道も一歩から', query: '一歩', match: '一歩'},
  {text: 'هذا كِتَاب', query: 'كتاب', match: 'كِتَاب'},
  {text: 'Learn C++ (slowly)', query: 'c++', match: 'C++'},
])('the query "$query" in "$text"', ({text, query, match}) => {
  it('matches', () => {
    expect(containsAllTerms(foldText(text), parseSearchTerms(query))).toBe(
      true,
    );
  });

  it('marks the original characters', () => {
    expect(findMatches(text, query)).toEqual([match]);
  });
});

it('requires every word of the query', () => {
  expect(
    containsAllTerms(foldText('Start small'), parseSearchTerms('small steps')),
  ).toBe(false);
});

it('marks every occurrence of each word in any order', () => {
  expect(findMatches('Less talk, less haste', 'haste less')).toEqual([
    'Less',
    'less',
    'haste',
  ]);
});

it('finds no terms in a blank query', () => {
  expect(parseSearchTerms(' \t ')).toEqual([]);
});

it('never changes the text that it splits', () => {
  const arbitraryText = fc.string({unit: 'binary'});

  fc.assert(
    fc.property(arbitraryText, arbitraryText, (prefix, query) => {
      const segments = splitByMatches(prefix + query, parseSearchTerms(query));

      expect(segments.map(segment => segment.text).join('')).toBe(
        prefix + query,
      );
    }),
    {seed: 1},
  );
});
