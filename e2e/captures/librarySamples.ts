import type {TestAccount} from '../support';

export const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who lived Eight and Twenty Years, all alone in an un-inhabited Island on the Coast of America, near the Mouth of the Great River'.slice(
    0,
    200,
  );

// Henry David Thoreau, Walden (1854), in the public domain.
export const PASSAGE =
  'I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach, and not, when I came to die, discover that I had not lived. I did not wish to live what was not life, living is so dear; nor did I wish to practise resignation, unless it was quite necessary.';

export async function addTypicalBooks(account: TestAccount) {
  await account.addBook({
    title: 'The Elements of Style',
    author: 'William Strunk Jr.',
  });
  await account.addBook({
    title: 'The Art of War',
    author: 'Sun Tzu',
    tips: ['Change the plan when the ground changes.'],
  });
  await account.addBook({
    title: 'On the Shortness of Life',
    author: 'Seneca',
    isPaused: true,
    tips: [
      'Guard your time as closely as your money.',
      'Life is long enough if you stop postponing it.',
    ],
  });
  await account.addBook({
    title: 'Walden',
    author: 'Henry David Thoreau',
    startedOn: '2026-09-02',
    finishedOn: '2026-10-18',
    tips: [
      {
        text: 'Price things in the hours of life they cost you.',
        isFavorite: true,
      },
      {
        text: PASSAGE.slice(0, PASSAGE.indexOf('.') + 1),
        source: 'imported',
        highlightText: PASSAGE,
        note: 'What would I cut to live like this for a month?',
        sourceLocation: 'Location 1204-1209',
      },
    ],
  });
  await account.addBook({
    title: 'Meditations',
    author: 'Marcus Aurelius',
    finishedOn: '2026-12-04',
    tips: [
      {
        text: 'When a plan is blocked, make the block the next piece of work.',
        isHidden: true,
      },
      {text: 'Ask of each task: is this necessary?', source: 'generated'},
      'Expect one difficult person today, and decide now how you want to treat them.',
      {
        text: 'Before you react, separate what happened from the story you are telling about it.',
        isFavorite: true,
      },
    ],
  });
  await account.addBook({
    title: 'How to Live on 24 Hours a Day',
    author: 'Arnold Bennett',
    status: 'reading',
    tips: [
      {
        text: 'Start with ninety minutes, three evenings a week. A small plan you keep beats a grand one you drop.',
        isFavorite: true,
      },
    ],
  });
}

export async function addExtremeBooks(account: TestAccount) {
  const japaneseTip =
    '千里の道も一歩から。毎朝ひとつだけ、小さな稽古を続けること。';
  const arabicTip =
    'من جدّ وجد، ومن زرع حصد. ابدأ يومك بخطوة صغيرة واحدة ولا تؤجل عمل اليوم إلى الغد.';
  await account.addBook({
    title: '五輪書',
    author: '宮本武蔵',
    tips: [japaneseTip],
  });
  await account.addBook({
    title: 'كليلة ودمنة',
    author: 'ابن المقفع',
    tips: [arabicTip],
  });
  await account.addBook({title: '🌅📚', status: 'reading'});
  await account.addBook({
    title: LONG_TITLE,
    author:
      'Daniel Defoe, with an introduction, notes and illustrations by several hands',
    status: 'reading',
    isPaused: true,
    startedOn: '2026-11-28',
    tips: [
      japaneseTip,
      arabicTip,
      'Rise early 🌅 read 📚 walk 🚶‍♀️',
      'W'.repeat(280),
    ].map(text => ({text, isFavorite: true})),
  });
}
