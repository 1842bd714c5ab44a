import { screen } from '@testing-library/react-native';

import { encodePolyline } from '@domain/geometry/polyline';
import { addEvents } from '@domain/partnership/daily-counts';
import { DAY_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

import { buildFeature, buildPosition, buildUser, START_TIME } from '../../../support/builders';
import { openScreen, renderApp } from '../../../support/render-app';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

const DETAILS = {
  name: 'Safer Millford',
  email: 'hello@millford.example',
  phone: null,
  privacyEmail: 'privacy@millford.example',
};
const GAP = {
  streetName: 'Bridge Street',
  isNamed: true,
  lengthM: 110,
  walkShare: 0.18,
  polyline: encodePolyline([buildPosition(0, 0), buildPosition(110, 0)]),
};

async function openAsEditor(screenName, arrange = (_services) => {}) {
  const app = await renderApp({
    user: buildUser({ role: 'editor' }),
    async arrange(services) {
      const editors = [{ id: 'morgan', displayName: 'Morgan', email: 'morgan@example.test' }];
      services.functions.handlers.listEditors = () => ({ editors });
      arrange(services);
    },
  });
  await openScreen(screenName);
  return app.services;
}

const addDetails = ({ partnership }) => void (partnership.details = DETAILS);

function addWalks({ partnership, town }) {
  const events = [0, 1, 20].map((age) => ({ metric: 'walks', time: START_TIME - age * DAY_MS }));
  partnership.days = addEvents([], events, town.config.timeZone);
}

describe('Partnership', () => {
  it('asks a new deployment for its details', async () => {
    await openAsEditor('Partnership');

    expect(screen.getByRole('button', { name: 'Add details' })).toBeVisible();
  });

  it.each([
    ['7 days', /^2\s*Walks/],
    ['30 days', /^3\s*Walks/],
  ])('totals the walks of %s', async (period, expectedName) => {
    await openAsEditor('Partnership', addWalks);

    await pressControl(period, 'tab');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(expectedName);
  });

  it('keeps the menu when the figures fail to load', async () => {
    await openAsEditor('Partnership', ({ partnership }) => {
      partnership.listDailyCounts = () => Promise.reject(new ConnectionError('No response'));
    });

    expect(screen.getByText('The figures didn’t load')).toBeVisible();
    expect(screen.getByText('Map editor')).toBeVisible();
  });
});

describe('Details', () => {
  it('refuses an invalid e-mail address', async () => {
    await openAsEditor('PartnershipDetails', addDetails);

    await fillField('Partnership name', 'Millford Nights');
    await fillField(/Contact e-mail/, 'hello');
    await pressButton('Save details');

    expect(screen.getByText('Enter an e-mail address, like name@example.org.')).toBeVisible();
  });

  it('keeps another editor’s change to a different field', async () => {
    const { partnership } = await openAsEditor('PartnershipDetails', addDetails);
    partnership.details = { ...DETAILS, phone: '020 7946 0101' };

    await fillField('Partnership name', 'Millford Nights');
    await pressButton('Save details');

    expect(partnership.details).toMatchObject({ name: 'Millford Nights', phone: '020 7946 0101' });
  });

  it.each([
    ['Keep theirs', 'Millford BID'],
    ['Save mine', 'Millford Nights'],
  ])('resolves a conflict with %s', async (choice, expectedName) => {
    const { partnership } = await openAsEditor('PartnershipDetails', addDetails);
    partnership.details = { ...DETAILS, name: 'Millford BID' };
    await fillField('Partnership name', 'Millford Nights');
    await fillField(/Contact phone/, '020 7946 0101');
    await pressButton('Save details');

    await pressButton(choice);

    expect(partnership.details).toMatchObject({ name: expectedName, phone: '020 7946 0101' });
  });

  it('names the partnership on Welcome from the public endpoint', async () => {
    await renderApp({
      isSignedIn: false,
      arrange({ partnership }) {
        partnership.fetchPublicDetails = async () => DETAILS;
      },
    });

    expect(screen.getByText('Run by Safer Millford')).toBeVisible();
  });

  it.each(['Privacy', 'Credits'])('opens the privacy contact from %s', async (screenName) => {
    const { device } = await openAsEditor(screenName, addDetails);

    await pressButton(/Questions about your data/);

    expect(device.systemLinks.openedTargets).toEqual(['mailto:privacy@millford.example']);
  });
});

describe('Lighting gaps', () => {
  const openGaps = (result) =>
    openAsEditor('LightingGaps', ({ functions }) => {
      functions.handlers.listLightingGaps = () => result;
    });

  it('shares the ranking as CSV', async () => {
    const { device } = await openGaps({ walkCount: 50, gaps: [GAP] });

    await pressButton('Export as CSV');

    expect(device.fileSharer.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining('1,"Bridge Street",,110,18,') },
    ]);
  });

  it.each([
    [50, 'No gaps'],
    [0, 'No walks to rank yet'],
  ])('explains an empty ranking of %d walks', async (walkCount, expectedTitle) => {
    await openGaps({ walkCount, gaps: [] });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('Changes and export', () => {
  it('says who made a change', async () => {
    await openAsEditor('PartnershipChanges', ({ partnership }) => {
      const stamp = { updatedBy: 'morgan', updatedAt: START_TIME };
      partnership.changes = [
        { id: 'change', action: 'deactivated', subject: 'safe_space', name: 'Hall', ...stamp },
      ];
    });

    expect(screen.getByText(/^Made inactive by Morgan · Today/)).toBeVisible();
  });

  it('exports a feature that was saved after the screen opened', async () => {
    const { device, features } = await openAsEditor('PartnershipChanges');
    features.saveFeatures([buildFeature({ id: 'hall', name: 'Hall' })]);

    await pressButton(/Features as GeoJSON/);

    expect(JSON.parse(device.fileSharer.sharedFiles[0].text).features).toHaveLength(1);
  });
});
