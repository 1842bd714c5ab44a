import { screen } from '@testing-library/react-native';

import { RefusalError } from '@domain/refusal';

import { openScreen, updateApp } from '../../../support/render-app';
import { renderSosApp } from '../../../support/render-sos';
import { getHeading, pressButton, pressControl } from '../../../support/screen-actions';
import { PRIYA } from '../../../support/sos-builders';

describe('a practice', () => {
  async function renderActivePractice() {
    await renderSosApp();
    await openScreen('PracticeSos');
    await pressControl('Priya', 'checkbox');
    await pressButton('Start the test');
    await updateApp(undefined, 5_000);
  }

  it('is marked as a test and lists only the picked contact', async () => {
    await renderActivePractice();

    expect(getHeading('Test SOS is active')).toBeVisible();
    expect(getHeading('Alerting 1 contact…')).toBeVisible();
  });

  it('says why the server refused it', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, stores } = await renderSosApp();
    services.functions.handlers.startSos = () => {
      throw new RefusalError('practice_limit_reached', 'The daily limit is reached');
    };

    await updateApp(() => stores.sos.getState().startPractice([PRIYA.id]), 5_000);

    expect(screen.getByText(/^You can practise 5 times a day/)).toBeVisible();
  });

  it('keeps the SOS button available', async () => {
    await renderActivePractice();

    await pressButton('SOS');

    expect(getHeading('Sending SOS')).toBeVisible();
  });
});
