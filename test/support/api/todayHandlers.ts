import dayjs from 'dayjs';
import type {InsightStatus, Today} from '../../../src/api/models';
import type {FakeAccount} from './FakeAccount';
import type {FakeApi} from './FakeApi';
import {createWriteHandler} from './libraryHandlers';
import {createErrorResponse} from './types';

const SELECTION_SIZE = 5;
const UPCOMING_DAY_COUNT = 7;
const UPCOMING_TIP_COUNT = SELECTION_SIZE * UPCOMING_DAY_COUNT;

function getInsightStatus(
  account: FakeAccount,
  hasInsights: boolean,
): InsightStatus {
  if (hasInsights) {
    return 'ready';
  }
  if (account.entitlement.plan === 'free') {
    return 'locked';
  }
  if (!account.profile.hasAiConsent) {
    return 'consent_required';
  }
  return account.tips.size < 3 ? 'too_few_tips' : 'pending';
}

/** Unlike the server, this selects tips in their order of creation. */
function readToday(account: FakeAccount): Today {
  const date = account.getLocalDate();
  const activeIds = [...account.tips.values()]
    .filter(tip => !tip.isHidden && !account.books.get(tip.bookId)!.isPaused)
    .map(({id}) => id);
  const {tipIds: storedIds = [], completedAt = null} =
    account.selections.get(date) ?? {};
  const orderedIds = [
    ...new Set([
      ...storedIds.filter(id => activeIds.includes(id)),
      ...activeIds,
    ]),
  ];
  const tipIds = orderedIds.slice(0, SELECTION_SIZE);
  const insights = account.insights.filter(insight => insight.date === date);
  account.selections.set(date, {date, tipIds, completedAt});

  return {
    date,
    completedAt,
    tips: tipIds.map(tipId => {
      const tip = account.tips.get(tipId)!;
      const book = account.books.get(tip.bookId)!;
      return {...tip, bookTitle: book.title, bookAuthor: book.author};
    }),
    insights,
    insightStatus:
      account.insightStatus ?? getInsightStatus(account, insights.length > 0),
    upcomingTipIds: Array.from(
      {length: orderedIds.length > 0 ? UPCOMING_TIP_COUNT : 0},
      (_, index) => orderedIds[(SELECTION_SIZE + index) % orderedIds.length],
    ),
  };
}

function filterByDate<Row extends {date: string}>(
  rows: Iterable<Row>,
  {from = '0001', to = '9999'}: Record<string, string>,
): Row[] {
  return [...rows].filter(({date}) => date >= from && date <= to);
}

export function addTodayHandlers(api: FakeApi) {
  api.addHandler('GET', '/today', ({account}) => ({
    status: 200,
    body: readToday(account),
  }));

  api.addHandler('GET', '/daily-selections', ({account, query}) => ({
    status: 200,
    body: filterByDate(account.selections.values(), query),
  }));

  api.addHandler(
    'PUT',
    '/daily-selections/{date}',
    createWriteHandler({
      findError: ({account, params: {date}}) =>
        dayjs(date).diff(account.getLocalDate(), 'day') > UPCOMING_DAY_COUNT
          ? createErrorResponse(422, 'validation_failed', {date: 'invalid'})
          : undefined,
      commit: ({account, params: {date}, body}) => {
        const stored = account.selections.get(date);
        account.selections.set(date, {
          date,
          tipIds: stored?.tipIds.length
            ? stored.tipIds
            : body.tipIds.filter(id => account.tips.has(id)),
          completedAt: stored?.completedAt ?? body.completedAt ?? null,
        });
      },
    }),
  );

  api.addHandler('GET', '/insights', ({account, query}) => ({
    status: 200,
    body: filterByDate(account.insights, query),
  }));
}
