import { expect, it } from 'vitest';
import { listCandidates, planAcceptance } from './reviewCandidates';

const ANALYST = { contractorId: null, readOnly: false };
const CONTRACTOR_LEAD = { contractorId: 'contractor-1', readOnly: false };

const createGroup = (cause, courierId, visitIds) => ({
  kind: 'delivery',
  cause,
  courierId,
  visitIds,
  verifiablePositionCount: 0,
});
const GROUPS = {
  distance: createGroup('customer_distance_exceeded', 'ana', ['d1', 'd2']),
  noCode: createGroup('code_unreadable', 'ana', ['c1']),
  mock: createGroup('mock_location', 'ana', ['m1', 'm2']),
  otherMock: createGroup('mock_location', 'luis', ['m3']),
};

it.each([
  [['distance', 'noCode'], ANALYST, ['d1', 'd2', 'c1'], 0, 0],
  [['mock'], ANALYST, ['m1', 'm2'], 0, 0],
  [['mock', 'distance'], ANALYST, ['d1', 'd2'], 2, 0],
  [['mock', 'otherMock'], ANALYST, [], 3, 0],
  [['mock', 'noCode', 'distance'], CONTRACTOR_LEAD, ['d1', 'd2'], 0, 3],
])('of the groups %o, %o accepts %o', (names, reviewer, ids, separateCount, analystOnlyCount) => {
  const groups = names.map((name) => GROUPS[name]);
  expect(planAcceptance(listCandidates(groups, []), reviewer)).toMatchObject({
    accepted: ids.map((id) => ({ id })),
    separateCount,
    analystOnlyCount,
  });
});

it("lists a visit once, with its own reasons in place of its group's cause", () => {
  const visit = { id: 'd2', kind: 'delivery', reviewReasons: ['clock_skew'] };
  expect(listCandidates([GROUPS.distance], [{ visit }])).toMatchObject([
    { id: 'd1', reviewReasons: ['customer_distance_exceeded'] },
    visit,
  ]);
});
