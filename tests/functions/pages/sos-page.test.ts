import { buildFix, START_TIME } from '../../support/builders';
import { setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  addAcceptedContact,
  raiseSos,
  setLiveFix,
  readDocuments,
  findPagePath,
  readPage,
  postResponse,
} = setUpWalker();

const ALERT_FIX = buildFix({ lat: 60.168, lon: 24.945 });
const ALERT_COORDINATES = '60.16800, 24.94500';
const LATER_POSITION = { lat: 60.17, lon: 24.947 };
const LATER_COORDINATES = '60.17000, 24.94700';
const readSosPage = () => readPage(findPagePath('sos'));

describe('for an accepted contact', () => {
  let contactLinkId: string;
  let resolveSos: () => Promise<unknown>;

  beforeEach(async () => {
    ({ contactLinkId } = await addAcceptedContact());
    ({ resolveSos } = await raiseSos({ fix: ALERT_FIX }));
  });

  it('shows the live position', async () => {
    await setLiveFix(LATER_POSITION);

    expect(await readSosPage()).toContain(LATER_COORDINATES);
  });

  it('keeps the alert’s position when the live one is older', async () => {
    await setLiveFix({ ...LATER_POSITION, recordedAt: START_TIME - 1 });

    expect(await readSosPage()).toContain(ALERT_COORDINATES);
  });

  it('shows the position’s age', async () => {
    server.clock.advance(6_000);

    expect(await readSosPage()).toContain('Live · updated 6 s ago');
  });

  it('warns instead of saying "Live" after 2 minutes', async () => {
    server.clock.advance(121_000);

    const page = await readSosPage();

    expect(page).toContain('No new position for over 2 minutes');
    expect(page).not.toContain('Live ·');
  });

  it('offers calls to the walker and the emergency number', async () => {
    expect((await readSosPage()).match(/tel:\d+/g)).toEqual(['tel:07700900456', 'tel:112']);
  });

  it('omits the streets that the browser already has', async () => {
    const [, mapKey] = (await readSosPage()).match(/data-map-key="(.+?)"/)!;

    expect(await readPage(`${findPagePath('sos')}?map=${mapKey}`)).not.toContain(
      '<g class="building">',
    );
  });

  it('gives coordinates instead of a map outside the town', async () => {
    await setLiveFix({ lat: 51.45, lon: -2.59 });

    const page = await readSosPage();

    expect(page).toContain('Outside the Helsinki street map');
    expect(page).toContain('query=51.45000%2C-2.59000');
  });

  it('shows no position once the SOS is resolved', async () => {
    await resolveSos();

    const page = await readSosPage();

    expect(page).toContain('Alex is safe');
    expect(page).not.toContain('60.168');
  });

  it('does not say "safe" on an earlier link during a new SOS', async () => {
    const earlierPath = findPagePath('sos');
    await resolveSos();

    await raiseSos();

    expect(await readPage(earlierPath)).toContain('Alex has raised a new SOS');
  });

  it('shows nothing once the contact is removed', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId });

    expect(await readSosPage()).not.toMatch(/Alex|60\.168/);
  });

  it('does not mark the delivery seen when it is fetched', async () => {
    await readSosPage();

    expect(await readDocuments('alertDeliveries')).toMatchObject([{ state: 'sent' }]);
  });

  it('marks the delivery seen on a POST', async () => {
    await postResponse(findPagePath('sos'), 'seen');

    expect(await readDocuments('alertDeliveries')).toMatchObject([
      { state: 'viewed', acknowledgedAt: null },
    ]);
  });

  it('records "I’m on my way"', async () => {
    await postResponse(findPagePath('sos'), 'on_my_way');

    const [delivery] = await readDocuments('alertDeliveries');
    expect(delivery.acknowledgedAt.toMillis()).toBe(START_TIME);
  });
});

describe.each(['invited', 'declined'])('for a contact who is %s', (status) => {
  beforeEach(async () => {
    await inviteContact({ shareLocation: true });
    if (status === 'declined') await postResponse(findPagePath('invitation'), 'decline');
    await raiseSos({ fix: ALERT_FIX });
  });

  it('shows only the position in the alert', async () => {
    await server.advanceTime(20_000);
    await setLiveFix(LATER_POSITION);
    await server.advanceTime(20_000);

    const page = await readSosPage();

    expect(page).toContain(ALERT_COORDINATES);
    expect(page).not.toContain(LATER_COORDINATES);
  });
});

describe('with no position', () => {
  beforeEach(async () => {
    await inviteContact();
    await raiseSos({ fix: null });
  });

  it('says that the location is unavailable', async () => {
    expect(await readSosPage()).toContain('Location unavailable');
  });

  it('shows the first position that arrives', async () => {
    await setLiveFix(LATER_POSITION);

    await server.advanceTime(10_000);

    expect(await readSosPage()).toContain(LATER_COORDINATES);
  });
});

it('marks a practice as a test and shows no position', async () => {
  const { contactLinkId } = await addAcceptedContact({ shareLocation: true });
  await raiseSos({ fix: ALERT_FIX, practiceContactLinkIds: [contactLinkId] });
  await setLiveFix(LATER_POSITION);

  const page = await readSosPage();

  expect(page).toContain('This is only a test');
  expect(page).not.toMatch(/60\.1[67]/);
});
