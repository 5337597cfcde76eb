import { canAccess, getRemainingCounts, getSubscriptionStatus } from '.';
import { getPlanTemplate } from '../catalog';
import { createBuildProject, createPlanProject } from '../project';

const NOW = new Date('2026-03-31T23:59:59Z');
const createPlan = (id) => createPlanProject(getPlanTemplate(id), { itemId: 'a', unit: 'mm' });
const FREE_PLAN = createPlan('base-cabinet');
const PRO_PLAN = createPlan('vanity');
const ROOM = createBuildProject('mm');

describe.each([
  ['a free plan', { kind: 'usePlan', isFree: true }, true],
  ['a Pro plan', { kind: 'usePlan', isFree: false }, false],
  ['a free tool', { kind: 'openTool', isFree: true }, true],
  ['a Pro tool', { kind: 'openTool', isFree: false }, false],
  ['an import', { kind: 'importProject' }, false],
  ['saving a free plan', { kind: 'saveProject', content: FREE_PLAN }, true],
  ['saving a Pro plan', { kind: 'saveProject', content: PRO_PLAN }, false],
  ['saving a room', { kind: 'saveProject', content: ROOM }, false],
  ['editing a saved free plan', { kind: 'editProject', content: FREE_PLAN, isSaved: true }, true],
  ['editing a Pro plan', { kind: 'editProject', content: PRO_PLAN, isSaved: false }, false],
  ['editing an unsaved room', { kind: 'editProject', content: ROOM, isSaved: false }, true],
  ['editing a saved room', { kind: 'editProject', content: ROOM, isSaved: true }, false],
  ['an edit with 1 remaining', { kind: 'paramEdit' }, true],
  ['a run with 0 remaining', { kind: 'optimizeRun' }, false],
])('canAccess for %s', (_name, request, isFree) => {
  const remainingCounts = { paramEdit: 1, optimizeRun: 0 };

  test.each(['free', 'expired'])(`is ${isFree} when status is %s`, (status) => {
    expect(canAccess(request, { status, remainingCounts })).toBe(isFree);
  });

  test.each(['trial', 'active', 'unknown'])('is true when status is %s', (status) => {
    expect(canAccess(request, { status, remainingCounts })).toBe(true);
  });
});

test.each([
  ['unknown', null],
  ['free', { expiresAt: null, inTrial: false }],
  ['trial', { expiresAt: '2026-04-01T00:00:00Z', inTrial: true }],
  ['active', { expiresAt: '2026-04-01T00:00:00Z', inTrial: false }],
  ['expired', { expiresAt: '2026-03-31T23:59:59Z', inTrial: true }],
])('getSubscriptionStatus returns %s for %j', (expected, entitlement) => {
  expect(getSubscriptionStatus(entitlement, NOW)).toBe(expected);
});

describe('getRemainingCounts', () => {
  const counter = { month: '2026-03', paramEdits: 12, optimizeRuns: 1 };
  const unsentEvents = [{ id: 'a', kind: 'paramEdit', month: '2026-03' }];

  test('subtracts the counter and the unsent events', () => {
    expect(getRemainingCounts(counter, unsentEvents, NOW)).toEqual({
      paramEdit: 7,
      optimizeRun: 2,
    });
  });

  test('resets at the start of the UTC month', () => {
    const april = new Date('2026-04-01T00:00:00Z');
    expect(getRemainingCounts(counter, unsentEvents, april)).toEqual({
      paramEdit: 20,
      optimizeRun: 3,
    });
  });

  test('returns 0 when offline devices have exceeded the limit', () => {
    expect(getRemainingCounts({ ...counter, optimizeRuns: 6 }, [], NOW).optimizeRun).toBe(0);
  });
});
