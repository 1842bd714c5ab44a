import { selectWatchedLocation } from '@domain/location/watch-status';
import { HOUR_MS } from '@domain/time';

import { buildFix, buildSosSummary, START_TIME } from '../../../support/builders';

const sos = buildSosSummary({ fix: buildFix({ lat: 51.2 }) });

function buildLiveLocation(fields = {}) {
  return { ...buildFix({ lat: 51.1 }), batteryLevel: 0.5, routePolyline: 'route', ...fields };
}

describe('selectWatchedLocation', () => {
  it("is the alert's position when no ping has arrived", () => {
    expect(selectWatchedLocation(null, sos)).toMatchObject({ lat: 51.2, batteryLevel: null });
  });

  it('is the live location once that is as new as the alert', () => {
    expect(selectWatchedLocation(buildLiveLocation(), sos)).toMatchObject({ lat: 51.1 });
  });

  it('keeps the route of a live location from just before the alert', () => {
    const live = buildLiveLocation({ recordedAt: START_TIME - 5_000 });

    expect(selectWatchedLocation(live, sos)).toMatchObject({ lat: 51.2, routePolyline: 'route' });
  });

  it('drops the route of a live location from long before the alert', () => {
    const live = buildLiveLocation({ recordedAt: START_TIME - HOUR_MS });

    expect(selectWatchedLocation(live, sos)).toMatchObject({ lat: 51.2, routePolyline: null });
  });

  it('dates a position from a clock that is ahead at its arrival', () => {
    const live = buildLiveLocation({ recordedAt: START_TIME + HOUR_MS, receivedAt: START_TIME });

    expect(selectWatchedLocation(live, null)?.recordedAt).toBe(START_TIME);
  });

  it('keeps the time of a position that arrived late', () => {
    const live = buildLiveLocation({ receivedAt: START_TIME + HOUR_MS });

    expect(selectWatchedLocation(live, null)?.recordedAt).toBe(START_TIME);
  });
});
