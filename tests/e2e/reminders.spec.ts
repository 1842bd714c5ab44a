import { MINUTE_MS } from '@domain/time';

import { createContact, createUser, expect, listEmails, test, waitForEmail } from './support';
import { pressSos } from './support/sos-steps';

test('an unseen alert is e-mailed again until a contact is on the way', async ({
  openApp,
  server,
}) => {
  const [alex, priya] = await Promise.all([createUser('Alex'), createUser('Priya')]);
  const mum = await createContact(alex, 'Mum');
  const priyaLink = await createContact(alex, priya);
  const app = await openApp(alex);
  const { page } = app;
  await server.pauseClock();
  await pressSos(page);
  await server.advanceClock(5_000);
  await expect(page.getByText(/Not seen · again.in.2.min/)).toHaveCount(2);

  await server.advanceClock(2 * MINUTE_MS);
  await waitForEmail(mum.email, 'SOS: Alex still needs help');
  await expect(page.getByText(/Not seen · again.in.3.min/)).toHaveCount(2);

  const sosId = await app.evaluate(({ stores }) => stores.sos.getState().event!.id);
  const response = { sosId, contactLinkId: priyaLink.id, isOnMyWay: true };
  await server.callAs(priya, 'markAlertSeen', response);
  await expect(page.getByText(/Not seen/)).toHaveCount(0);
  await server.advanceClock(3 * MINUTE_MS);

  expect(await listEmails(mum.email)).toHaveLength(2);
});
