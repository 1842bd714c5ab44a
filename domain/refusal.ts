import { z } from 'zod';

export const refusalReasonSchema = z.enum([
  'invalid_request',
  'profile_missing',
  'not_found',
  'permission_denied',
  'email_not_verified',
  'recent_sign_in_required',
  'sos_or_check_in_progress',
  'origin_off_street',
  'destination_off_street',
  'no_route',
  'no_step_free_route',
  'contact_limit_reached',
  'contact_duplicate',
  'contact_is_self',
  'invitation_limit_reached',
  'location_message_limit_reached',
  'practice_limit_reached',
  'test_email_limit_reached',
  'route_limit_reached',
  'report_limit_reached',
  'contact_stopped_emails',
  'check_duration_out_of_range',
  'check_time_in_past',
  'check_at_maximum',
  'account_not_found',
  'last_editor',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/**
 * A request that was understood and rejected, so a retry would get the same response. It crosses the
 * network intact. `reason` selects the text for the user; `message` is for developers.
 */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';

  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
  }
}
