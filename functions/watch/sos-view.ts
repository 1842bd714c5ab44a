import type { Firestore } from 'firebase-admin/firestore';

import { selectWatchedLocation } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';
import { type LiveLocation } from '@domain/schemas/location';
import { type AlertDelivery, alertDeliverySchema } from '@domain/schemas/sos';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { SosDetails } from '@domain/schemas/watch';
import { getEventFix } from '@domain/sos/event-transitions';

import { getDeliveriesQuery } from '../alerts/delivery-documents';
import { parseDocuments } from '../common/documents';
import { readLiveLocation } from '../common/live-location';
import { getLinkReference } from '../common/references';
import { readSosDetails } from '../common/sos-details';
import type { FunctionDependencies } from '../dependencies';

/** What one contact may see of a real, active SOS, on the page or in the app. */
export interface SosView {
  /** Live for an accepted contact, and the alert's position for any other. */
  location: LiveLocation | null;
  details: SosDetails | null;
  delivery: AlertDelivery | null;
  isOtherContactOnTheWay: boolean;
}

/** A contact whom the walker has removed since no longer counts. */
async function hasAcknowledgingContact(firestore: Firestore, deliveries: AlertDelivery[]) {
  const links = await Promise.all(
    deliveries
      .filter(({ acknowledgedAt }) => acknowledgedAt !== null)
      .map(({ contactLinkId }) => getLinkReference(firestore, contactLinkId).get()),
  );
  return links.some((link) => link.exists && link.get('status') !== 'removed');
}

export async function readSosView(
  dependencies: FunctionDependencies,
  link: ContactLink,
  event: SosRecord,
): Promise<SosView> {
  const { firestore } = dependencies;
  const [liveLocation, deliverySnapshot] = await Promise.all([
    link.status === 'accepted' ? readLiveLocation(dependencies, event.userId) : null,
    getDeliveriesQuery(firestore, event.id).where('kind', '==', 'alert').get(),
  ]);
  const location = selectWatchedLocation(liveLocation, { fix: getEventFix(event) });
  const deliveries = parseDocuments(alertDeliverySchema, deliverySnapshot);
  const otherDeliveries = deliveries.filter(({ contactLinkId }) => contactLinkId !== link.id);
  const [details, isOtherContactOnTheWay] = await Promise.all([
    readSosDetails(firestore, link, event, location),
    hasAcknowledgingContact(firestore, otherDeliveries),
  ]);
  const delivery = deliveries.find(({ contactLinkId }) => contactLinkId === link.id) ?? null;
  return { location, details, delivery, isOtherContactOnTheWay };
}
