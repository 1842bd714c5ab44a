import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { linkRequestSchema } from './contact';
import { emergencyProfileSchema } from './emergency-profile';
import { emptySchema } from './fields';

/** What only an accepted contact sees, and only while a real SOS is active. */
const sosDetailsSchema = z.object({
  profile: emergencyProfileSchema.nullable(),
  /** The positions since the SOS began, oldest first. */
  trail: z.array(coordinatesSchema),
  /** The direction of travel. Null when the fixes show no movement beyond their error. */
  bearingDeg: z.number().nullable(),
  destinationLabel: z.string().nullable(),
});
export type SosDetails = z.infer<typeof sosDetailsSchema>;

export const watchCallables = {
  /** Called by an accepted contact. `details` is null unless a real SOS is active. */
  getSosDetails: {
    request: linkRequestSchema,
    response: z.object({
      details: sosDetailsSchema.nullable(),
      isOtherContactOnTheWay: z.boolean(),
    }),
  },
  /** Called by an accepted contact, who is e-mailed a test. */
  sendTestAlert: { request: linkRequestSchema, response: emptySchema },
  /** Called by the walker: a link for each accepted contact with a phone, during a real SOS only. */
  createLiveLinks: {
    request: emptySchema,
    response: z.object({ links: z.array(linkRequestSchema.extend({ url: z.url() })) }),
  },
};
