import { z } from 'zod';

import { RefusalError } from '@domain/refusal';

import { markDeliverySeen } from '../alerts/mark-delivery-seen';
import { getLinkReference } from '../common/references';
import { setEmailStopped } from '../contacts/email-opt-out';
import { recordInvitationResponse } from '../contacts/invitation-response';
import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';
import { sendTestEmail } from '../watch/test-alert';
import { type PageState, readPageState } from './page-state';

export const pageResponseSchema = z.enum([
  'accept',
  'decline',
  'stop_mail',
  'allow_mail',
  'send_test',
  'seen',
  'on_my_way',
]);
export type PageResponse = z.infer<typeof pageResponseSchema>;

interface ResponseRequest {
  response: PageResponse;
  sosId?: string;
}

/** The page shows `message` to the contact. */
interface ResponseResult {
  isStored: boolean;
  message?: string;
}

const STORED_RESULT: ResponseResult = { isStored: true };
const OUTDATED: ResponseResult = { isStored: false, message: 'That’s no longer possible.' };

async function recordReceipt(
  dependencies: FunctionDependencies,
  { link }: TokenGrant,
  state: PageState,
  { response, sosId }: ResponseRequest,
): Promise<ResponseResult> {
  const isOnMyWay = response === 'on_my_way';
  if (state.kind === 'test' && !isOnMyWay && !sosId) {
    const testOpenedAt = new Date(dependencies.clock.now());
    await getLinkReference(dependencies.firestore, link.id).update({ testOpenedAt });
    return STORED_RESULT;
  }
  // A receipt stops reminders, so a link that is too old to show the SOS cannot give one.
  if (state.kind !== 'sos' && state.kind !== 'practice') return OUTDATED;
  if (state.event.state !== 'active' || state.event.id !== sosId) return OUTDATED;
  return (await markDeliverySeen(dependencies, { link, sosId, isOnMyWay }))
    ? STORED_RESULT
    : OUTDATED;
}

async function sendTest(
  dependencies: FunctionDependencies,
  { walker, link }: TokenGrant,
): Promise<ResponseResult> {
  try {
    await sendTestEmail(dependencies, walker, link);
    return { isStored: true, message: 'Test sent. Lock your phone and listen for it.' };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { isStored: false, message: 'That’s all the tests for today. Try again tomorrow.' };
  }
}

/** An expired link can still withdraw consent, but cannot grant it. */
export async function applyPageResponse(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
  request: ResponseRequest,
): Promise<ResponseResult> {
  const { link } = grant;
  const state = await readPageState(dependencies, grant);
  const isAccepted = link.status === 'accepted';
  switch (request.response) {
    case 'accept':
      if (state.kind === 'expired') return OUTDATED;
      await recordInvitationResponse(dependencies, link, { isAccepted: true, contactUserId: null });
      return STORED_RESULT;
    case 'decline':
      await recordInvitationResponse(dependencies, link, {
        isAccepted: false,
        contactUserId: null,
      });
      return STORED_RESULT;
    case 'stop_mail':
    case 'allow_mail':
      if (isAccepted) return OUTDATED;
      await setEmailStopped(dependencies, link, request.response === 'stop_mail');
      return STORED_RESULT;
    case 'send_test':
      return isAccepted && state.kind !== 'expired' ? sendTest(dependencies, grant) : OUTDATED;
    case 'seen':
    case 'on_my_way':
      return recordReceipt(dependencies, grant, state, request);
  }
}
