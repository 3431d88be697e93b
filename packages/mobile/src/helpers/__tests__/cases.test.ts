import { DAY_MS } from '@spokewatch/shared';
import { findCurrentCase, listTimelineSteps } from '../cases';

const TIMESTAMP = '2027-01-08T12:00:00.000Z';

function createCase(status, outcome = null) {
  return {
    status,
    outcome,
    statusHistory: [
      { status: 'submitted', ts: '2027-01-01T12:00:00.000Z' },
      { status, ts: TIMESTAMP },
    ],
  };
}

function findCaseAfter(elapsedMs, cases, bikeState = 'active') {
  return findCurrentCase(
    cases,
    { state: bikeState },
    Date.parse(TIMESTAMP) + elapsedMs
  );
}

describe('listTimelineSteps', () => {
  it('leaves out a skipped status', () => {
    expect(
      listTimelineSteps(createCase('in_progress')).map(({ status }) => status)
    ).toEqual(['submitted', 'in_progress', 'resolved', 'closed']);
  });
});

describe('findCurrentCase', () => {
  it('prefers an open case to a newer closed one', () => {
    const openCase = createCase('accepted');

    expect(findCaseAfter(0, [createCase('closed'), openCase])).toBe(openCase);
  });

  it('returns a closed case for 24 hours', () => {
    const closedCase = createCase('closed', 'recovered');

    expect(findCaseAfter(DAY_MS - 1, [closedCase])).toBe(closedCase);
    expect(findCaseAfter(DAY_MS, [closedCase])).toBeUndefined();
  });

  it('returns a not_recovered case for as long as the bike is stolen', () => {
    const closedCase = createCase('closed', 'not_recovered');

    expect(findCaseAfter(100 * DAY_MS, [closedCase], 'stolen')).toBe(
      closedCase
    );
  });
});
