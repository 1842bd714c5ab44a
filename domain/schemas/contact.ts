import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { MAX_CONTACT_COUNT } from '../limits';
import {
  emailSchema,
  emptySchema,
  idSchema,
  nameSchema,
  optionalPhoneSchema,
  timestampSchema,
} from './fields';
import { walkSummarySchema } from './followed-walk';
import { locationFixSchema } from './location';
import { sosTriggerSchema } from './sos';

/** The walker's current or most recently resolved SOS, as an accepted contact may see it. */
const sosSummarySchema = z.object({
  sosId: idSchema,
  state: z.enum(['active', 'resolved']),
  /** The kind and the time of the newest trigger. */
  trigger: sosTriggerSchema,
  triggeredAt: timestampSchema,
  isPractice: z.boolean(),
  note: z.string().nullable(),
  /** The time of the latest alert. It advances when a new trigger alerts everyone again. */
  alertedAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
  /** When this contact responded with "I'm on my way". */
  acknowledgedAt: timestampSchema.nullable(),
  /** The event's position while it is active, for when the call arrived and no ping does. */
  fix: locationFixSchema.nullable().default(null),
  /** While the SOS is active: the walker has entered the duress PIN, so no one should call them. */
  isDuress: z.boolean().default(false),
  /** The walker's own phone must treat the SOS as resolved. */
  isConcealed: z.boolean().default(false),
});
export type SosSummary = z.infer<typeof sosSummarySchema>;

const contactStatusSchema = z.enum(['invited', 'accepted', 'declined', 'removed']);
export type ContactStatus = z.infer<typeof contactStatusSchema>;

export const contactLinkSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  /** Lower case. */
  email: z.string(),
  phone: z.string().nullable(),
  /** Null until the contact has both accepted and signed in with this verified e-mail. */
  contactUserId: idSchema.nullable(),
  status: contactStatusSchema,
  shareLocation: z.boolean(),
  createdAt: timestampSchema,
  /** Whether the SMTP server has accepted the latest invitation. */
  invitationState: z.enum(['queued', 'sent', 'failed']),
  /** When the contact last opened a test alert or a practice. */
  testOpenedAt: timestampSchema.optional(),
  /**
   * Why e-mails do not reach this person. `stopped`: they stopped all mail from this walker.
   * `unknown_address`: the SMTP server refused the latest message because the mailbox does not exist.
   */
  emailProblem: z.enum(['stopped', 'unknown_address']).nullable().default(null),
  ownerName: z.string(),
  // updateContactAccess maintains the remaining fields. They are null or false unless accepted.
  ownerPhone: z.string().nullable(),
  /** Whether the contact can see the live location in the app. False without `contactUserId`. */
  canWatch: z.boolean(),
  sos: sosSummarySchema.nullable(),
  walk: walkSummarySchema.nullish(),
});
export type ContactLink = z.infer<typeof contactLinkSchema>;

export const contactInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: optionalPhoneSchema,
  shareLocation: z.boolean(),
});

export const linkRequestSchema = z.object({ contactLinkId: idSchema });

const locationMessageSchema = z.object({
  fix: locationFixSchema.nullable(),
  /** The safe space that the walker is going to, for "Tell contacts". */
  safeSpace: coordinatesSchema.extend({ name: nameSchema }).nullable(),
});
export type LocationMessage = z.infer<typeof locationMessageSchema>;

export const contactCallables = {
  /** A repeated `requestId` changes the contact that it added. */
  addContact: {
    request: contactInputSchema.extend({ requestId: idSchema }),
    response: linkRequestSchema,
  },
  /** Changes only the fields that the request has. A changed `email` makes a new invitation. */
  updateContact: {
    request: contactInputSchema
      .omit({ shareLocation: true })
      .partial()
      .extend(linkRequestSchema.shape),
    response: emptySchema,
  },
  setContactSharing: {
    request: linkRequestSchema.extend({ shareLocation: z.boolean() }),
    response: emptySchema,
  },
  removeContact: { request: linkRequestSchema, response: emptySchema },
  resendInvitation: { request: linkRequestSchema, response: emptySchema },
  respondToInvitation: {
    request: linkRequestSchema.extend({ isAccepted: z.boolean() }),
    response: emptySchema,
  },
  stopFollowing: { request: linkRequestSchema, response: emptySchema },
  /**
   * Links invitations that the caller's verified e-mail accepted on the web page, and copies the
   * caller's current name and phone onto their own links.
   */
  syncContactLinks: { request: emptySchema, response: emptySchema },
  sendLocationMessage: {
    request: locationMessageSchema
      .extend({ contactLinkIds: z.array(idSchema).min(1).max(MAX_CONTACT_COUNT) })
      .refine(({ fix, safeSpace }) => fix ?? safeSpace, 'fix and safeSpace are both null'),
    /** Only the links whose message a channel accepted. */
    response: z.object({ sentContactLinkIds: z.array(idSchema) }),
  },
};
