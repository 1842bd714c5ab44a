import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type DailyCounts, DETAILS_ID, type PartnershipDetails } from '@domain/schemas/partnership';
import { DAY_MS } from '@domain/time';

import { formatTownDate } from '@domain/town/town-time';
import { bundledTown } from '../../bundled-town';
import { getAdminClients } from '../admin-clients';
import type { StackAddress } from '../stack-address';

const { name: townName, timeZone } = bundledTown.config;

const SAMPLE_DETAILS: PartnershipDetails = {
  name: `Safer ${townName}`,
  email: 'hello@example.org',
  phone: '020 7946 0101',
  privacyEmail: 'privacy@example.org',
};

const DAY_COUNT = 200;
const WALKS_BY_HOUR = [9, 7, 5, 3, 1, 0, 0, 1, 1, 0, 0, 0, 1, 0, 1, 1, 1, 2, 3, 4, 5, 6, 8, 11];
/** Sunday first. */
const WEEKDAY_FACTORS = [1, 0.3, 0.3, 0.5, 0.7, 1.3, 1.6];

function generateCounts(ageDays: number): DailyCounts {
  const date = formatTownDate(Date.now() - ageDays * DAY_MS, timeZone);
  const factor =
    (WEEKDAY_FACTORS[new Date(date).getUTCDay()] ?? 1) * (1 - ageDays / (2 * DAY_COUNT));
  const walks = WALKS_BY_HOUR.map((count) => Math.round(count * factor));
  return {
    date,
    walks,
    checks: walks.map((count) => Math.round(count / 3)),
    sosAlerts: walks.map((_, hour) => Number(ageDays % 4 === 0 && hour === ageDays % 3)),
  };
}

/** Writes synthetic partnership details and daily counts. */
export async function seedPartnership(address: StackAddress): Promise<void> {
  const { firestore } = getAdminClients(address);
  const batch = firestore.batch();
  batch.set(firestore.collection(COLLECTIONS.partnership).doc(DETAILS_ID), {
    ...SAMPLE_DETAILS,
    updatedBy: 'seed',
    updatedAt: FieldValue.serverTimestamp(),
  });
  for (let ageDays = 0; ageDays < DAY_COUNT; ageDays++) {
    const day = generateCounts(ageDays);
    batch.set(firestore.collection(COLLECTIONS.dailyCounts).doc(day.date), day);
  }
  await batch.commit();
}
