import { buildContactLink } from '../../../support/builders';
import { neverSettle } from '../../../support/launch-app';
import { updateApp } from '../../../support/render-app';
import { renderSosApp } from '../../../support/render-sos';
import { pressButton } from '../../../support/screen-actions';
import { buildSosEvent } from '../../../support/sos-builders';

const LIVE_URL = 'https://pages.example.test/pages/contact/#token';
const SOS_TEXT = 'SOS from Alex. I need help. Location unavailable (22:00).';
const CONTACTS = [
  buildContactLink({ phone: '07700 900123' }),
  buildContactLink({ id: 'link-tom', name: 'Tom', phone: '07700 900789', status: 'invited' }),
];
const createLinks = () => ({ links: [{ contactLinkId: 'link-mum', url: LIVE_URL }] });

async function renderActiveSos(createLiveLinks) {
  const app = await renderSosApp({ contacts: CONTACTS });
  app.services.functions.handlers.createLiveLinks = createLiveLinks;
  await updateApp(() => app.services.sos.events.emit([buildSosEvent()]));
  return { ...app, texts: app.device.messaging.composedTexts };
}

it('puts an accepted contact’s live link in their own text', async () => {
  const { texts } = await renderActiveSos(createLinks);

  await pressButton('Text Mum');

  expect(texts).toEqual([
    { phones: ['07700 900123'], body: `${SOS_TEXT}\nFollow me live: ${LIVE_URL}` },
  ]);
});

it('keeps the live link after the connection is lost', async () => {
  const { texts, device } = await renderActiveSos(createLinks);
  await updateApp(() => device.network.setOnline(false));

  await pressButton('Text Mum');

  expect(texts[0].body).toContain(LIVE_URL);
});

it('gives no live link to a contact who has not accepted', async () => {
  const { texts } = await renderActiveSos(createLinks);

  await pressButton('Text Tom');

  expect(texts[0].body).toBe(SOS_TEXT);
});

it('texts everyone online, with no one’s live link', async () => {
  const { texts } = await renderActiveSos(createLinks);

  await pressButton('Text everyone');

  expect(texts).toEqual([{ phones: ['07700 900123', '07700 900789'], body: SOS_TEXT }]);
});

it('opens the composer after 2 s when the server does not respond', async () => {
  const { texts } = await renderActiveSos(neverSettle);

  await pressButton('Text Mum');
  await updateApp(undefined, 2_000);

  expect(texts).toEqual([{ phones: ['07700 900123'], body: SOS_TEXT }]);
});

it('repeats a failed request at the tap', async () => {
  const { texts, services } = await renderActiveSos(undefined);
  services.functions.handlers.createLiveLinks = createLinks;

  await pressButton('Text Mum');

  expect(texts[0].body).toContain(LIVE_URL);
});
