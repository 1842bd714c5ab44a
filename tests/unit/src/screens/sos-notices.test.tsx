import { render, screen } from '@testing-library/react-native';

import { ActiveSosNotice } from '@/components/route/ActiveSosNotice';
import { AppContext } from '@/hooks/use-app-context';

import { buildCheck } from '../../../support/builders';
import { updateApp } from '../../../support/render-app';
import { endWithScreenReader, renderActiveSos } from '../../../support/render-sos';
import { getHeading, pressButton } from '../../../support/screen-actions';
import {
  getSosState,
  launchOffline,
  launchOfflineWithActiveSos,
  pressSos,
  runSosAction,
} from '../../../support/sos-app';

describe('an SOS that ends while a check is running', () => {
  async function renderEndedSos() {
    const app = await renderActiveSos();
    await updateApp(() => app.services.checks.recentChecks.emit([buildCheck()]));
    await endWithScreenReader();
    return app;
  }

  it('warns that the check will start another SOS', async () => {
    await renderEndedSos();

    expect(getHeading('SOS ended')).toBeVisible();
    expect(screen.getByText('An SOS starts at 22:30 unless you answer.')).toBeVisible();
  });

  it('opens the Check tab from the warning', async () => {
    await renderEndedSos();

    await pressButton('Open');

    expect(getHeading('Check running')).toBeVisible();
  });

  it('is dismissed by opening the Check tab', async () => {
    const { stores } = await renderEndedSos();

    await pressButton('Open');

    expect(stores.sos.getState().sos).toBeNull();
  });
});

describe('the notice on Route and Following', () => {
  function renderNotice({ services, stores }) {
    return render(
      <AppContext value={{ services, stores, MapView: () => null }}>
        <ActiveSosNotice />
      </AppContext>,
    );
  }

  it('does not label an unsent SOS as active', async () => {
    const app = await launchOffline();
    await pressSos(app, 5_000);

    renderNotice(app);

    expect(screen.getByText('SOS not sent, retrying')).toBeVisible();
  });

  it('opens an SOS that the walker left while its end was pending', async () => {
    const app = await launchOfflineWithActiveSos();
    await runSosAction(app, 'resolve');
    await runSosAction(app, 'dismiss');
    renderNotice(app);

    await pressButton('Open SOS');

    expect(getSosState(app)).toMatchObject({ phase: 'resolving', isVisible: true });
  });
});
