import { changeEditorRole } from '../../../functions/editors/editor-role';
import { buildRefusal } from '../support/build-refusal';
import { setUpTestServer, type TestUser } from '../support/test-server';

const server = setUpTestServer();

const createEditor = (displayName = 'Morgan') => server.createUser({ role: 'editor', displayName });

const setRole = (caller: TestUser, { email }: { email: string }, isEditor: boolean) =>
  server.callFunction(caller, 'setEditorRole', { email, isEditor });

async function readRoles({ id }: TestUser) {
  const profile = await server.firestore.doc(`users/${id}`).get();
  const { customClaims } = await server.auth.getUser(id);
  return { role: profile.get('role'), claim: customClaims?.role };
}

describe('setEditorRole', () => {
  it('grants the claim and the role, for an e-mail in any letter case', async () => {
    const [editor, walker] = await Promise.all([createEditor(), server.createUser()]);

    await setRole(editor, { email: walker.email.toUpperCase() }, true);

    expect(await readRoles(walker)).toEqual({ role: 'editor', claim: 'editor' });
  });

  it('revokes the claim and the role', async () => {
    const [editor, colleague] = await Promise.all([createEditor(), createEditor()]);

    await setRole(editor, colleague, false);

    expect(await readRoles(colleague)).toEqual({ role: 'walker', claim: undefined });
  });

  it('refuses an unverified e-mail', async () => {
    const [editor, walker] = await Promise.all([createEditor(), server.createUser({}, false)]);

    await expect(setRole(editor, walker, true)).rejects.toMatchObject(
      buildRefusal('account_not_found'),
    );
  });

  it('refuses an unknown e-mail', async () => {
    const granting = setRole(await createEditor(), { email: 'nobody@example.test' }, true);

    await expect(granting).rejects.toMatchObject(buildRefusal('account_not_found'));
  });

  it('refuses to revoke the last editor', async () => {
    const editor = await createEditor();

    await expect(setRole(editor, editor, false)).rejects.toMatchObject(buildRefusal('last_editor'));
  });

  it('leaves one editor when two revoke each other at once', async () => {
    const [first, second] = await Promise.all([createEditor(), createEditor()]);

    await Promise.allSettled([setRole(first, second, false), setRole(second, first, false)]);

    const roles = await Promise.all([first, second].map(readRoles));
    expect(roles.filter(({ role }) => role === 'editor')).toEqual([
      { role: 'editor', claim: 'editor' },
    ]);
  });
});

describe('listEditors', () => {
  it('returns the editors by name', async () => {
    const [editor] = await Promise.all([
      createEditor('Morgan'),
      createEditor('Ash'),
      server.createUser(),
    ]);

    const { editors } = await server.callFunction(editor, 'listEditors', {});

    expect(editors.map(({ displayName }) => displayName)).toEqual(['Ash', 'Morgan']);
  });
});

describe.each([
  ['a walker', 'walker', undefined],
  ['an account with only the claim', 'walker', 'editor'],
  ['an account with only the role', 'editor', undefined],
] as const)('%s', (_caller, role, claim) => {
  const REFUSAL = buildRefusal('permission_denied');

  async function createCaller() {
    const user = await server.createUser({ role });
    return { ...user, token: { ...user.token, role: claim } };
  }

  it('cannot grant the role', async () => {
    const caller = await createCaller();

    await expect(setRole(caller, caller, true)).rejects.toMatchObject(REFUSAL);
  });

  it('cannot list the editors', async () => {
    await expect(
      server.callFunction(await createCaller(), 'listEditors', {}),
    ).rejects.toMatchObject(REFUSAL);
  });
});

it('lets the operator grant the first editor', async () => {
  const walker = await server.createUser();

  await changeEditorRole(server, { email: walker.email, isEditor: true, callerId: null });

  expect(await readRoles(walker)).toEqual({ role: 'editor', claim: 'editor' });
});
