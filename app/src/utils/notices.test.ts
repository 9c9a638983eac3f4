import { dueNotices } from './notices';

function kindsFor({ reason = null, used = 100, billing = [] }: any) {
  return dueNotices({
    answering: { answering: !reason, reason, forwardTo: null },
    usage: { usedMinutes: used, includedMinutes: 100, periodEnd: '2027-05-01' } as any,
    billing: billing.map((kind) => ({ kind, date: '2027-05-01', cents: 0 })),
  }).map(({ kind }) => kind);
}

test('a spent allowance is no notice until a minute goes over it', () => {
  expect(kindsFor({ used: 100 })).toEqual([]);
  expect(kindsFor({ used: 101 })).toEqual(['over_allowance']);
});

test('why the agent is not answering comes first', () => {
  const kinds = kindsFor({ reason: 'paused', used: 101, billing: ['past_due'] });
  expect(kinds).toEqual(['paused', 'over_allowance', 'past_due']);
});

test('a cancelled business is told so once, and still of what it owes', () => {
  const kinds = kindsFor({ reason: 'canceled', used: 130, billing: ['past_due', 'canceled'] });
  expect(kinds).toEqual(['canceled', 'past_due']);
});
