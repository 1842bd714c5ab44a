import { buildContactLink } from '../../../../support/builders';
import { advanceTime, launchApp, relaunchApp, resumeApp } from '../../../../support/launch-app';

const mum = buildContactLink();

describe('contacts', () => {
  it('are unknown, not empty, until the server has responded', async () => {
    const { stores } = await launchApp();

    expect(stores.contacts.getState().contacts).toBeNull();
  });

  it('come from the cache after a relaunch with no connection', async () => {
    const { stores } = await relaunchApp(await launchApp({ contacts: [mum] }));

    expect(stores.contacts.getState().contacts).toEqual([mum]);
  });

  it('are cleared at sign-out', async () => {
    const app = await launchApp({ contacts: [mum] });

    await app.stores.session.getState().signOut();

    expect(app.stores.contacts.getState().contacts).toBeNull();
  });

  it('load again on reconnection after their subscription failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { device, services, stores } = await launchApp();
    services.contacts.contacts.fail(new Error('Subscription ended'));
    services.contacts.contacts.emit([mum]);

    device.network.setOnline(false);
    device.network.setOnline(true);
    await advanceTime();

    expect(stores.contacts.getState()).toMatchObject({ contacts: [mum], hasFailed: false });
  });
});

describe.each(['contacts', 'followedWalkers', 'invitations'])('the %s subscription', (name) => {
  async function failSubscription() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchApp();
    app.services.contacts[name].fail(new Error('Subscription ended'));
    app.services.contacts[name].emit([buildContactLink({ status: 'invited' })]);
    await advanceTime(5_000);
    return app;
  }

  it('resumes 5 s after an error', async () => {
    const { stores } = await failSubscription();

    expect(stores.contacts.getState()).toMatchObject({
      [name]: [{ status: 'invited' }],
      hasFailed: false,
    });
  });

  it('reports its error', async () => {
    const { services } = await failSubscription();

    expect(services.crashReporter.failedOperations).toEqual(['subscribe']);
  });
});

describe('syncContactLinks', () => {
  const webAcceptedLink = buildContactLink({ ownerId: 'jo', contactUserId: null });
  const countCalls = ({ services }) => services.functions.getRequests('syncContactLinks').length;

  it('is not called at launch or resume while every link is current', async () => {
    const app = await launchApp({ contacts: [mum] });

    await resumeApp(app);

    expect(countCalls(app)).toBe(0);
  });

  it('is called for an invitation that was accepted on the web page', async () => {
    const app = await launchApp({ contacts: [mum] });

    app.services.contacts.invitations.emit([webAcceptedLink]);

    expect(countCalls(app)).toBe(1);
    expect(app.stores.contacts.getState().invitations).toEqual([]);
  });

  it('is called again at a resume until that invitation is linked', async () => {
    const app = await launchApp({ contacts: [mum] });
    app.services.contacts.invitations.emit([webAcceptedLink]);

    await resumeApp(app);

    expect(countCalls(app)).toBe(2);
  });

  it("is called when a link shows the user's old name", async () => {
    const app = await launchApp({ contacts: [buildContactLink({ ownerName: 'Alexis' })] });

    expect(countCalls(app)).toBe(1);
  });
});
