import { captureState, createContact, createUser, expect, firestore, test } from '../e2e/support';
import { clickButton, getHeading } from '../e2e/support/controls';

test('a revoked sign-in during a check', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum', { phone: '07700 900123' });
  await server.callAs(alex, 'startCheck', {
    checkId: `check-${alex.id}`,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
  });
  const app = await openApp(alex);
  const { page } = app;
  await expect(page.getByText(/^Check ends at/)).toBeVisible();

  await app.evaluate(({ services }) => services.auth.signOut());
  await expect(getHeading(page, 'Sign in again')).toBeVisible();
  await captureState(page, 'session-expired');

  await clickButton(page, 'SOS');
  await expect(getHeading(page, 'Not sent')).toBeVisible();
  await captureState(page, 'session-expired-sos');
});

test('a revoked sign-in during the countdown', async ({ openApp, server }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum', { phone: '07700 900123' });
  const app = await openApp(alex);
  await server.pauseClock();
  await clickButton(app.page, 'SOS');
  await expect
    .poll(() => app.evaluate(({ stores }) => stores.sos.getState().sos?.serverState))
    .toBe('pending');

  await app.evaluate(({ services }) => services.auth.signOut());

  await expect(getHeading(app.page, 'May have been sent')).toBeVisible();
  await captureState(app.page, 'session-expired-sos-unconfirmed');
});

test('an account that is deleted during an SOS', async ({ consoleProblems, openApp }) => {
  consoleProblems.allowMessage(/permission-denied|RefusalError/);
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum', { phone: '07700 900123' });
  const { page } = await openApp(alex);
  await clickButton(page, 'SOS');
  await expect(getHeading(page, 'SOS is active')).toBeVisible();

  await firestore.doc(`users/${alex.id}`).delete();

  await expect(page.getByText('This account has been deleted').last()).toBeVisible();
  await captureState(page, 'session-deleted-sos');
});

test('another phone is sharing', async ({ openApp, server }) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam, { shareLocation: true });
  await server.callAs(alex, 'startCheck', {
    checkId: `check-${alex.id}`,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
    deviceId: 'other-phone',
  });
  const { page } = await openApp(alex);

  await expect(page.getByText('Your other phone is sharing')).toBeVisible();
  await captureState(page, 'map-other-phone');

  await clickButton(page, 'Your other phone is sharing. Tap to use this one.');
  await expect(page.getByText('Sam can see you')).toBeVisible();
});
