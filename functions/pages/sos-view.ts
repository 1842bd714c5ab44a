import { selectNewerFix } from '@domain/location/fix-time';
import type { LocationFix } from '@domain/schemas/location';
import { type AlertDelivery, alertDeliverySchema } from '@domain/schemas/sos';
import { type SosRecord, sosRecordSchema } from '@domain/schemas/sos-record';
import { getEventFix, isPractice } from '@domain/sos/event-transitions';

import { getDeliveryReference } from '../alerts/delivery-documents';
import { parseDocument } from '../common/documents';
import { getSosReference, readLiveFix } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';

/** What the holder of an SOS link may see now. */
export interface SosView extends Pick<TokenGrant, 'walker' | 'link'> {
  event: SosRecord;
  delivery: AlertDelivery | null;
  /** Live for an accepted contact, the alert's position for any other, and null once resolved. */
  fix: LocationFix | null;
}

async function readVisibleFix(
  dependencies: FunctionDependencies,
  { walker, link }: TokenGrant,
  event: SosRecord,
): Promise<LocationFix | null> {
  if (event.state !== 'active' || isPractice(event)) return null;
  const liveFix = link.status === 'accepted' ? await readLiveFix(dependencies, walker.id) : null;
  return selectNewerFix(liveFix, getEventFix(event));
}

/** Returns null when `grant` is an invitation's, or its event has been deleted. */
export async function readSosView(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
): Promise<SosView | null> {
  const { firestore } = dependencies;
  const { walker, link, sosId } = grant;
  if (!sosId) return null;
  const [eventSnapshot, deliverySnapshot] = await Promise.all([
    getSosReference(firestore, sosId).get(),
    getDeliveryReference(firestore, { sosId, contactLinkId: link.id, kind: 'alert' }).get(),
  ]);
  const event = parseDocument(sosRecordSchema, eventSnapshot);
  if (!event) return null;
  const delivery = parseDocument(alertDeliverySchema, deliverySnapshot);
  return { walker, link, event, delivery, fix: await readVisibleFix(dependencies, grant, event) };
}
