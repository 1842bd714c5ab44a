import {
  createContact,
  createEmailAddress,
  createUser,
  expect,
  test,
  waitForEmail,
} from './support';

async function openWatchingTab(page) {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('tab', { name: /Watching/ }).click();
}

test('acceptance 1: a new user is warned that no one will be alerted', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Robin'));
  await expect(page.getByRole('button', { name: 'No one will be alerted' })).toBeVisible();

  await page.getByRole('tab', { name: 'Contacts' }).click();

  await expect(page.getByRole('heading', { name: 'Who should we tell?' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add contact' })).toBeEnabled();
});

test('acceptance 2: an added contact is invited by e-mail', async ({ openApp }) => {
  const email = createEmailAddress('Mum');
  const { page } = await openApp(await createUser('Alex'));
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'Add contact' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Mum');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('button', { name: /^Edit Mum\. Invited/ })).toBeVisible();
  expect((await waitForEmail(email, 'Alex')).text).toContain('/contact/#');
});

test('acceptance 3: "Add contact" is disabled at 10 contacts', async ({ openApp }) => {
  const alex = await createUser('Alex');
  for (let number = 1; number <= 10; number += 1) await createContact(alex, `Friend ${number}`);
  const { page } = await openApp(alex);

  await page.getByRole('tab', { name: 'Contacts' }).click();

  await expect(page.getByRole('button', { name: /^Edit Friend/ })).toHaveCount(10);
  await expect(page.getByRole('button', { name: 'Add contact' })).toBeDisabled();
});

test('accepting an invitation in the app makes the contact a watcher', async ({ openApp }) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam, { status: 'invited', shareLocation: true });
  const [walker, contact] = await Promise.all([openApp(alex), openApp(sam)]);
  await openWatchingTab(contact.page);

  await contact.page.getByRole('button', { name: 'Accept' }).click();

  await expect(contact.page.getByRole('heading', { name: 'Alerts at night' })).toBeVisible();
  await expect(walker.page.getByRole('button', { name: 'Sam can see you' })).toBeVisible();
});

test('switching sharing off removes the position from an open Watch Walker', async ({
  openApp,
}) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam, { status: 'accepted', shareLocation: true });
  const [walker, contact] = await Promise.all([openApp(alex), openApp(sam)]);
  await expect
    .poll(() => walker.evaluate(({ stores }) => stores.sharing.getState().confirmedFixAt))
    .not.toBeNull();
  await openWatchingTab(contact.page);
  await contact.page.getByRole('button', { name: 'Watch Alex' }).click();
  await expect(contact.page.getByText(/^Near /)).toBeVisible();

  await walker.page.getByRole('button', { name: 'Sam can see you' }).click();
  await walker.page.getByRole('switch', { name: /Share my location with Sam/ }).click();

  await expect(contact.page.getByText('Alex isn’t sharing their location')).toBeVisible();
  await expect(contact.page.getByText(/^Near /)).toBeHidden();
});
