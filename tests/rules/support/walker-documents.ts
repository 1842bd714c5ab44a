// Valid stored documents of the user `owner`.
import { START_TIME } from '../../support/builders';

const FIX = { lat: 60.168, lon: 24.945, accuracyM: 8, recordedAt: new Date(START_TIME) };

export const PING = { ...FIX, userId: 'owner', context: 'share' };
export const LIVE_LOCATION = { ...FIX, batteryLevel: 0.5, routePolyline: null };
export const ROUTE_PLAN = {
  userId: 'owner',
  destLabel: 'Station',
  candidates: [{ distanceM: 400 }, { distanceM: 450 }],
  chosenIndex: 0,
  state: 'planned',
  startedAt: null,
};
