import { refreshPartnership } from '../../../functions/common/partnership-cache';
import { createPagesApp } from '../../../functions/pages/pages-app';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const DETAILS = {
  name: 'Safer Streets',
  email: 'office@example.test',
  phone: null,
  privacyEmail: 'privacy@example.test',
};

async function readPage(path, details) {
  if (details) await server.firestore.doc('partnership/details').set(details);
  await refreshPartnership(server.dependencies);
  const response = await createPagesApp(server.dependencies).request(path);
  return (await response.text()).replace(/\s+/g, ' ');
}

describe.each(['/privacy/policy', '/account/delete'])('%s', (path) => {
  it('names the partnership, as text', async () => {
    const page = await readPage(path, { ...DETAILS, name: 'Safer <b>Streets' });

    expect(page).toContain('run by Safer &lt;b&gt;Streets');
  });

  it('links to the privacy contact', async () => {
    expect(await readPage(path, DETAILS)).toContain('href="mailto:privacy@example.test"');
  });

  it('links to the general address when there is no privacy contact', async () => {
    const page = await readPage(path, { ...DETAILS, privacyEmail: null });

    expect(page).toContain('href="mailto:office@example.test"');
  });

  it('names the partnership by its town before the details are saved', async () => {
    expect(await readPage(path, null)).toMatch(/run by the .+ community safety partnership/);
  });
});

it('shows the retention text of the app’s Privacy screen', async () => {
  expect(await readPage('/privacy/policy', DETAILS)).toContain('SOS locations: 30 days');
});
