import { resumeWalk } from '@domain/check/walk-monitor';
import { MINUTE_MS } from '@domain/time';

import { START_TIME } from '../../../support/builders';

it('does not shorten the planned deadline when a walk resumes', () => {
  const plannedDueAt = START_TIME + 60 * MINUTE_MS;
  const move = { sequence: 1, plannedDueAt, promptDueAt: START_TIME + MINUTE_MS, note: null };
  const monitor = { checkId: 'check-1', move, withdrawnDueAt: null, walk: null };

  expect(resumeWalk(monitor, START_TIME).move).toMatchObject({ plannedDueAt, promptDueAt: null });
});
