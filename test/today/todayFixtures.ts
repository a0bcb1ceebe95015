import dayjs from 'dayjs';
import type {FakeAccount} from '../support/api/FakeAccount';

function getPastDate(account: FakeAccount, dayOffset: number) {
  return dayjs(account.getLocalDate())
    .subtract(dayOffset, 'day')
    .format('YYYY-MM-DD');
}

export function addBookWithTips(account: FakeAccount, tipCount = 3) {
  const book = account.addBook({title: 'Walden'});
  return Array.from({length: tipCount}, () =>
    account.addTip({bookId: book.id}),
  );
}

export function completePastDays(account: FakeAccount, dayOffsets: number[]) {
  for (const dayOffset of dayOffsets) {
    const date = getPastDate(account, dayOffset);
    account.selections.set(date, {
      date,
      tipIds: [],
      completedAt: `${date}T07:00:00Z`,
    });
  }
}

export function addInsight(
  account: FakeAccount,
  sourceTipIds: string[],
  date = account.getLocalDate(),
) {
  account.insights.push({
    id: `insight-${date}`,
    date,
    position: 1,
    status: 'ready',
    title: 'Put a price on that meeting',
    body: 'Add up what one meeting costs today.',
    sourceTipIds,
  });
}
