import { calculateLineLengthM, decodePolyline, getPointAtOffset } from '@domain/geometry/polyline';
import { WALKING_SPEED_M_PER_S } from '@domain/routing/route-candidate';
import { planShortestRoute } from '@domain/routing/shortest-route';
import { COLLECTIONS } from '@domain/schemas/collections';
import { liveLocationSchema } from '@domain/schemas/location';
import { SECOND_MS } from '@domain/time';

import { bundledTown } from '../../bundled-town';
import { encodeDocument } from '../../functions/common/documents';
import { getAdminClients } from '../admin-clients';
import { createControlClient } from '../control/control-client';
import { DEFAULT_SANDBOX_ID, type StackAddress } from '../stack-address';
import { findSamplePosition } from './sample-town';

/** Returns a function that writes the current position of a walker who paces a route. */
export function createMovingWalker(address: StackAddress, userId: string): () => Promise<void> {
  const control = createControlClient(address, DEFAULT_SANDBOX_ID);
  const { firestore } = getAdminClients(address);
  const { polyline } = planShortestRoute(
    bundledTown.getStreetGraph(),
    findSamplePosition(-100, 200),
    findSamplePosition(400, 550),
  );
  const line = decodePolyline(polyline);
  const lengthM = calculateLineLengthM(line);
  const startedAt = Date.now();

  return async () => {
    const walkedM = ((Date.now() - startedAt) / SECOND_MS) * WALKING_SPEED_M_PER_S;
    const offsetM = lengthM - Math.abs((walkedM % (2 * lengthM)) - lengthM);
    const { clockOffsetMs } = await control.getSandbox();
    const liveLocation = encodeDocument(liveLocationSchema, {
      ...getPointAtOffset(line, offsetM),
      accuracyM: 12,
      recordedAt: Date.now() + clockOffsetMs,
      batteryLevel: 0.64,
      routePolyline: polyline,
    });
    await firestore.collection(COLLECTIONS.liveLocations).doc(userId).set(liveLocation);
  };
}
