import { captureState, createContact, createUser, expect, test } from '../e2e/support';
import { captureWhenShown, interruptContacts, openTab } from './capture-steps';

test('contacts: empty, the form and an unverified e-mail', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Robin', { isEmailVerified: false }));
  await openTab(page, 'Contacts');
  await expect(page.getByText('Who should we tell?')).toBeVisible();
  await captureState(page, 'contacts-empty');

  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mum');
  await captureState(page, 'contacts-add');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('mum@');
  await page.getByRole('textbox', { name: /Phone/ }).fill('ask Dad');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await captureState(page, 'contacts-add-errors');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('tab', { name: /Watching/ }).click();
  await captureState(page, 'contacts-watching-nobody-unverified');
});

test('contacts: each status, editing and the limit', async ({ openApp }) => {
  const [alex, mum, priya] = await Promise.all(
    ['Alex', 'Mum', 'Priya'].map((name) => createUser(name)),
  );
  await createContact(alex, mum, { shareLocation: true });
  await createContact(alex, priya);
  await createContact(alex, 'Tom', { status: 'invited', phone: null });
  const { page } = await openApp(alex);
  await openTab(page, 'Contacts');
  await expect(page.getByText('3 of 10')).toBeVisible();
  await captureState(page, 'contacts-list');

  await page.getByRole('button', { name: /^Edit Mum/ }).click();
  await captureState(page, 'contacts-edit');
  await page.getByRole('button', { name: 'Remove contact' }).click();
  await captureState(page, 'contacts-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  for (const name of ['Ann', 'Ben', 'Cal', 'Dee']) await createContact(alex, name);
  await createContact(alex, 'Grandad Featherstonehaugh-Cholmondeley');
  await createContact(alex, 'Lee', { status: 'declined' });
  await createContact(alex, 'Kit', { status: 'invited', invitationState: 'failed' });
  await page.getByRole('button', { name: 'Invite again: Kit' }).scrollIntoViewIfNeeded();
  await captureState(page, 'contacts-full');
});

test('contacts: offline, loading and failed', async ({ openApp }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await openTab(app.page, 'Contacts');
  await expect(app.page.getByText('1 of 10')).toBeVisible();
  await app.goOffline();
  await captureWhenShown(app.page, 'You’re offline', 'contacts-offline');

  await app.goOnline();
  await interruptContacts(app, 'loading');
  await captureState(app.page, 'contacts-loading');

  await interruptContacts(app, 'failed');
  await captureWhenShown(app.page, 'Try again', 'contacts-error');
});

test('contacts: a location message offline', async ({ openApp }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await openTab(app.page, 'Contacts');
  const sendButton = app.page.getByRole('button', { name: 'Send location to Mum' });
  await sendButton.waitFor();
  await app.goOffline();

  await sendButton.click();

  await captureWhenShown(app.page, 'Not sent to Mum', 'contacts-location-offline');
});
