import { DAY_MS } from '@domain/time';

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
  postFields,
  postResponse,
} = setUpWalker();

const ALERT_FIX = buildFix({ lat: 60.168, lon: 24.945 });
const ALERT_COORDINATES = '60.16800, 24.94500';
const LATER_POSITION = { lat: 60.17, lon: 24.947 };
const LATER_COORDINATES = '60.17000, 24.94700';
const readSosPage = () => readPage(findPagePath('sos'));

describe('for an accepted contact', () => {
  let contactLinkId: string;
  let sosId: string;
  let resolveSos: () => Promise<unknown>;

  beforeEach(async () => {
    ({ contactLinkId } = await addAcceptedContact());
    ({ sosId, resolveSos } = await raiseSos({ fix: ALERT_FIX }));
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

  it('offers no call to the walker after a duress report', async () => {
    const request = { duressId: 'duress-1', ending: null, fix: null };
    await server.callFunction(walker, 'reportDuress', request);

    const page = await readSosPage();

    expect(page).toContain('Don’t call or text Alex');
    expect(page.match(/tel:\d+/g)).toEqual(['tel:112']);
  });

  it('omits the streets that the browser already has', async () => {
    const firstPage = await readSosPage();
    const [, mapKey] = firstPage.match(/data-map-key="(.+?)"/)!;

    const secondPage = await readPage(findPagePath('sos'), { map: mapKey });

    expect(firstPage).toContain('class="building"');
    expect(secondPage).not.toContain('class="building"');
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

  it('shows a later SOS on an earlier link', async () => {
    const earlierPath = findPagePath('sos');
    await resolveSos();

    await raiseSos({ fix: buildFix(LATER_POSITION) });

    expect(await readPage(earlierPath)).toContain(LATER_COORDINATES);
  });

  it('shows a later SOS without its position on a link that is a day old', async () => {
    const earlierPath = findPagePath('sos');
    await resolveSos();
    server.clock.advance(DAY_MS + 60_000);

    await raiseSos({ fix: buildFix(LATER_POSITION) });

    const page = await readPage(earlierPath);
    expect(page).toContain('Alex needs help');
    expect(page).not.toContain('60.17');
  });

  it('refuses "I’m on my way" from a link that is too old to show the position', async () => {
    const earlierPath = findPagePath('sos');
    await resolveSos();
    server.clock.advance(DAY_MS + 60_000);
    const laterSos = await raiseSos();

    const fields = { response: 'on_my_way', sosId: laterSos.sosId };
    const response = await postFields(earlierPath, 'response', fields);

    expect(response.status).toBe(409);
  });

  it('says how the SOS ended on the invitation’s link', async () => {
    await resolveSos();

    expect(await readPage(findPagePath('invitation'))).toContain('<h1>Alex is safe</h1>');
  });

  it('does not count a tap on an earlier alert for a later one', async () => {
    await resolveSos();
    await raiseSos();

    const fields = { response: 'on_my_way', sosId };
    expect((await postFields(findPagePath('sos'), 'response', fields)).status).toBe(409);
  });

  it('shows the battery level', async () => {
    await setLiveFix({ batteryLevel: 0.34 });

    expect(await readSosPage()).toContain('aria-label="Battery 34%"');
  });

  it('links to the app', async () => {
    expect(await readSosPage()).toContain(`href="waylight://watch/${contactLinkId}"`);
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

it('shows a real SOS on the link of a practice that has ended', async () => {
  const { contactLinkId } = await addAcceptedContact();
  const practice = await raiseSos({ practiceContactLinkIds: [contactLinkId] });
  const practicePath = findPagePath('sos');
  await practice.resolveSos();

  await raiseSos();

  expect(await readPage(practicePath)).toContain('<h1>Alex needs help</h1>');
});
