import { buildRefusal } from '../support/build-refusal';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const readProfile = async (userId) => (await server.firestore.doc(`users/${userId}`).get()).data();

it('creates a walker with Auth’s e-mail, whatever role and e-mail the request names', async () => {
  await server.auth.createUser({ uid: 'sam', email: 'Sam@Example.test' });
  const request = { displayName: ' Sam ', phone: '', role: 'editor', email: 'jo@example.test' };

  await server.callFunction({ id: 'sam', token: { uid: 'sam' } }, 'createProfile', request);

  expect(await readProfile('sam')).toMatchObject({
    displayName: 'Sam',
    phone: null,
    role: 'walker',
    email: 'sam@example.test',
  });
});

it('leaves an existing profile unchanged', async () => {
  const editor = await server.createUser({ displayName: 'Morgan', role: 'editor' });

  await server.callFunction(editor, 'createProfile', { displayName: 'Other', phone: null });

  expect(await readProfile(editor.id)).toMatchObject({ displayName: 'Morgan', role: 'editor' });
});

it('refuses a name over 80 characters', async () => {
  const request = { displayName: 'x'.repeat(81), phone: null };

  await expect(
    server.callFunction(await server.createUser(), 'createProfile', request),
  ).rejects.toMatchObject(buildRefusal('invalid_request'));
});
