import type { CheckAction } from '@domain/check/phone-check';

import { buildCheck } from './builders';
import type { FakeServices } from './fake-services';
import { advanceTime, launchApp, type LaunchedApp } from './launch-app';

export function launchWithCheck(
  runningCheck = buildCheck(),
  arrange?: (services: FakeServices) => void,
) {
  return launchApp({
    contacts: [],
    arrange(services) {
      services.checks.recentChecks.emit([runningCheck]);
      arrange?.(services);
    },
  });
}

/** Returns launch options for a server that holds a running check with `fields`. */
export const buildCheckOptions = (fields?: Parameters<typeof buildCheck>[0]) => ({
  arrange: ({ checks }: FakeServices) => checks.recentChecks.emit([buildCheck(fields)]),
});

export const getCheckState = ({ stores }: LaunchedApp) => stores.check.getState();

export const getReminder = ({ device }: LaunchedApp) =>
  device.notifier.notifications.get('check-reminder');

export async function submitCheckCommand(app: LaunchedApp, action: CheckAction) {
  getCheckState(app).submitCommand(action);
  await advanceTime();
}
