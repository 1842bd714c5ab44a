import { createUser, expect, findLink, test, waitForEmail } from './support';

test('the form e-mails a link on which the owner confirms the deletion', async ({
  server,
  openPage,
}) => {
  const { email } = await createUser('Alex');
  const page = await openPage(`${server.pagesUrl}/privacy/policy`);
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByLabel('Your account’s e-mail').fill(email.toUpperCase());
  await page.getByRole('button', { name: 'E-mail me a link' }).click();

  await page.goto(findLink(await waitForEmail(email, 'Delete your Waylight account?')));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'We’ll delete your account' })).toBeVisible();
});
