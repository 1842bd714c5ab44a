import { screen } from '@testing-library/react-native';

import { bundledTown } from '../../../../bundled-town';
import { buildCheck, buildFeature } from '../../../support/builders';
import { listMarkers, loadMap, stubNativeMap } from '../../../support/native-map';
import { renderApp, updateApp } from '../../../support/render-app';
import { pressButton } from '../../../support/screen-actions';

const waitForever = () => new Promise(() => undefined);

describe('at launch', () => {
  it('starts an SOS while no request and no read of the cached features has finished', async () => {
    await renderApp({
      arrange({ device: { storage }, features, functions }) {
        const getItem = storage.getItem.bind(storage);
        storage.getItem = (key) => (/feature|safeSpaces/.test(key) ? waitForever() : getItem(key));
        features.fetchSafeSpaces = waitForever;
        features.fetchPage = waitForever;
        functions.call = waitForever;
      },
    });

    await pressButton('SOS');

    expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
  });

  it('shows the SOS button before it loads the street graph', async () => {
    let sosButtonCount;
    function getStreetGraph() {
      sosButtonCount ??= screen.queryAllByRole('button', { name: 'SOS' }).length;
      return bundledTown.getStreetGraph();
    }

    await renderApp({
      arrange(services) {
        services.town = { ...bundledTown, getStreetGraph };
        services.features.saveFeatures([buildFeature()]);
        // As on a phone, the first render precedes the first read from storage.
        const { storage } = services.device;
        const getItem = storage.getItem.bind(storage);
        storage.getItem = (key) => new Promise((resolve) => setTimeout(resolve, 10, getItem(key)));
      },
    });
    await updateApp(undefined, 1_000);

    expect(sosButtonCount).toBe(1);
  });
});

it('does not render a marker again as a check counts down', async () => {
  stubNativeMap();
  await renderApp({
    arrange({ checks, features }) {
      checks.recentChecks.emit([buildCheck()]);
      features.saveFeatures([buildFeature()]);
    },
  });
  await loadMap();
  const markerProps = listMarkers()[0].props;

  await updateApp(undefined, 60_000);

  expect(screen.getByText(/29 min/)).toBeOnTheScreen();
  expect(listMarkers()[0].props).toBe(markerProps);
});
