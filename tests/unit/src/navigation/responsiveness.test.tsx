import { screen } from '@testing-library/react-native';

import { bundledTown } from '../../../../bundled-town';
import { buildCheck, buildFeature } from '../../../support/builders';
import { listMarkers, loadMap, stubNativeMap } from '../../../support/native-map';
import { renderApp, updateApp } from '../../../support/render-app';
import { pressButton } from '../../../support/screen-actions';

const neverSettle = () => new Promise(() => undefined);

describe('at launch', () => {
  it('starts an SOS while no request and no read of the cached features has finished', async () => {
    await renderApp({
      arrange({ device: { storage }, features, functions }) {
        const getItem = storage.getItem.bind(storage);
        storage.getItem = (key) => (/feature|safeSpaces/.test(key) ? neverSettle() : getItem(key));
        features.fetchSnapshot = neverSettle;
        features.fetchPage = neverSettle;
        functions.call = neverSettle;
      },
    });

    await pressButton('SOS');

    expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
  });

  it('starts an SOS while the street graph is loading', async () => {
    await renderApp({
      arrange(services) {
        services.town = { ...bundledTown, loadStreetGraph: neverSettle, getStreetGraph: undefined };
        services.features.saveFeatures([buildFeature()]);
      },
    });

    await pressButton('SOS');

    expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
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
