import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

describe('createProfile', () => {
  it('leaves an existing profile unchanged', async () => {
    const user = await server.createUser({ displayName: 'Alex' });

    await server.callFunction(user, 'createProfile', { displayName: 'Other', phone: null });

    expect((await server.firestore.doc(`users/${user.id}`).get()).get('displayName')).toBe('Alex');
  });
});
