import { createPendingSos } from '@domain/sos/event-transitions';

import { buildAlertPush, buildResolvedPush } from '../../../../functions/emails/push-payloads';
import { buildContactLink, buildUser, START_TIME } from '../../../support/builders';

const EVENT = createPendingSos({
  id: 'sos-1',
  userId: 'walker',
  trigger: 'check',
  startedAt: START_TIME,
});

it('names the walker and the trigger in an alert', () => {
  expect(buildAlertPush(buildUser(), buildContactLink(), EVENT)).toEqual({
    kind: 'sos',
    contactLinkId: 'link-mum',
    title: 'SOS: Alex needs help',
    body: 'Missed a security check. Tap to see where they are.',
  });
});

it.each([buildAlertPush, buildResolvedPush])('%p marks a practice as a test', (buildPush) => {
  const practice = { ...EVENT, practiceContactLinkIds: ['link-mum'] };

  expect(buildPush(buildUser(), buildContactLink(), practice).title).toMatch(/^Test: /);
});
