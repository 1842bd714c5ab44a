import type { AuthFailure } from '@domain/auth-error';
import type { RefusalReason } from '@domain/refusal';

const REFUSALS: Record<RefusalReason, string> = {
  invalid_request: 'Something in that wasn’t right. Check it and try again.',
  profile_missing: 'We can’t find your account. Sign out, then sign in again.',
  not_found: 'That’s no longer there.',
  permission_denied: 'Your account isn’t allowed to do that. Nothing was changed.',
  email_not_verified: 'Verify your e-mail address first. You can do that in Settings.',
  recent_sign_in_required: 'Enter your password again to continue.',
  sos_or_check_in_progress: 'End your SOS or security check first.',
  origin_off_street: 'Your start is more than 300 m from a street we know. Choose another start.',
  destination_off_street: 'That place is more than 300 m from a street we know. Choose another.',
  no_route: 'We couldn’t find a way to walk there. Try somewhere nearby.',
  no_step_free_route: 'Every way we know to get there has steps.',
  contact_limit_reached: 'You already have 10 contacts. Remove one to add another.',
  contact_duplicate: 'You already have a contact with that e-mail address.',
  contact_is_self: 'That’s your own e-mail address. Enter your contact’s.',
  invitation_limit_reached: 'You can send 20 invitations a day. Try again tomorrow.',
  location_message_limit_reached: 'You can send 100 location messages a day. SOS still works.',
  practice_limit_reached: 'You can practise 5 times a day. A real SOS still works.',
  test_email_limit_reached: 'That’s all the test e-mails for today. Try again tomorrow.',
  report_limit_reached: 'You can send 10 reports a day. Try again tomorrow.',
  route_limit_reached: 'You can plan 1,000 routes a day. SOS still works.',
  contact_stopped_emails: 'That person has stopped all e-mails from you, so we can’t invite them.',
  check_duration_out_of_range: 'Choose a time between 5 minutes and 4 hours.',
  check_time_in_past: 'That time has passed. Choose a later one.',
  check_at_maximum: 'A check can’t run for more than 4 hours.',
  account_not_found: 'No Waylight account has verified that e-mail address.',
  last_editor: 'The map needs at least one editor. Add another first.',
};

const AUTH_FAILURES: Record<AuthFailure, string> = {
  profile_missing: 'Your account isn’t set up yet. Try again.',
  wrong_credentials: 'That e-mail or password isn’t right. Check them and try again.',
  wrong_password: 'That password isn’t right. Check it and try again.',
  email_in_use: 'That e-mail already has an account. Sign in instead.',
  weak_password: 'That password is too easy to guess. Choose a longer one.',
  too_many_attempts: 'Too many tries. Wait a few minutes, or reset your password.',
  account_disabled: 'This account has been switched off. Contact your safety partnership.',
  account_replaced: 'That e-mail now has a new account. Choose “Use another account” to open it.',
};

export const ERROR_STRINGS = {
  refusals: REFUSALS,
  authFailures: AUTH_FAILURES,
  connection: 'We couldn’t reach Waylight. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
} as const;
