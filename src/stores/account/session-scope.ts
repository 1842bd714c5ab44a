import type { Unsubscribe } from '@/services/device';

import { selectAuthenticatedUserId, selectIsExpired } from './session-selectors';
import type { SessionState, SessionStore } from './session-state';

type StartForUser = (userId: string) => Unsubscribe;

function runForUser(
  sessionStore: SessionStore,
  selectUserId: (state: SessionState) => string | undefined,
  start: StartForUser,
): void {
  let currentUserId: string | undefined;
  let stop: Unsubscribe | undefined;

  function handleSessionChange(state: SessionState) {
    if (selectUserId(state) === currentUserId) return;
    currentUserId = selectUserId(state);
    stop?.();
    stop = currentUserId === undefined ? undefined : start(currentUserId);
  }

  handleSessionChange(sessionStore.getState());
  sessionStore.subscribe(handleSessionChange);
}

/** Waits for the stored session, but not for Auth's first request. */
export async function canSendCommands(sessionStore: SessionStore): Promise<boolean> {
  await sessionStore.getState().waitForRestore();
  return !selectIsExpired(sessionStore.getState());
}

/** Calls `start` for each signed-in user, and the function that it returns when they sign out. */
export function runWhileSignedIn(sessionStore: SessionStore, start: StartForUser): void {
  runForUser(sessionStore, ({ session }) => session?.user.id, start);
}

/** As `runWhileSignedIn`, for work that needs the server: it also stops while the session is expired. */
export function runWhileAuthenticated(sessionStore: SessionStore, start: StartForUser): void {
  runForUser(sessionStore, selectAuthenticatedUserId, start);
}
