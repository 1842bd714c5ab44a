import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckAction } from '@domain/check/phone-check';
import {
  applyPinAttempt,
  getPinStatus,
  type PinKind,
  type PinStatus,
} from '@domain/pin/pin-record';

import type { Services } from '@/services/create-services';
import { selectIsExpired } from '@/stores/account/session-selectors';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import type { SosStore } from '@/stores/sos/sos-store';

import { createPinVault, type PinChoice } from './pin-vault';

type GuardedChange = 'contacts' | 'sharing' | 'account' | 'walk';
export type PinPurpose = 'end_sos' | CheckAction | GuardedChange | 'settings';

interface PinState {
  status: PinStatus;
  /** What the open prompt is for. */
  purpose: PinPurpose | null;
  /** The time until the next attempt is accepted. */
  lockoutMs: number;
  /** The PIN that opened the PIN settings, while they are open. */
  settingsAccess: PinKind | null;
  // Each of these four asks for the PIN if one is set, and reports duress when it gets that PIN.
  endSos(): Promise<void>;
  submitCheckCommand(action: CheckAction): Promise<void>;
  /** Resolves to whether `change` may proceed. It asks only during an SOS or a check. */
  authorize(change: GuardedChange): Promise<boolean>;
  openSettings(): Promise<boolean>;
  closeSettings(): void;
  /** Resolves to false for an incorrect PIN. */
  enterPin(pin: string): Promise<boolean>;
  /**
   * Accepts the password in place of the real PIN. Rejects as `AuthService.reauthenticate` does.
   */
  enterPassword(password: string): Promise<void>;
  cancelPrompt(): void;
  saveChoice(choice: PinChoice): Promise<void>;
  disablePin(): Promise<void>;
}

export type PinStore = StoreApi<PinState>;

export function createPinStore(
  { auth, device }: Services,
  { check, deviceStatus, session, sos }: CoreStores & { check: CheckStore; sos: SosStore },
): PinStore {
  const vault = createPinVault(device);
  let resolvePrompt: ((kind: PinKind | null) => void) | undefined;

  const store: PinStore = createStore<PinState>((set, get) => ({
    status: 'off',
    purpose: null,
    lockoutMs: 0,
    settingsAccess: null,
    async endSos() {
      const kind = sos.getState().isPractice ? 'real' : await requestPin('end_sos');
      if (kind === 'real') sos.getState().resolve();
    },
    async submitCheckCommand(action) {
      if (await requestPin(action)) check.getState().submitCommand(action);
    },
    async authorize(change) {
      if (!sos.getState().isInProgress && !check.getState().isInProgress) return true;
      const kind = await requestPin(change);
      // A contact who is about to be removed must get the warning first.
      if (kind === 'duress') await sos.getState().flush();
      return kind !== null;
    },
    async openSettings() {
      set({ settingsAccess: await requestPin('settings') });
      return get().settingsAccess !== null;
    },
    closeSettings: () => set({ settingsAccess: null }),
    async enterPin(pin) {
      const resolveOwnPrompt = resolvePrompt;
      const kind = await vault.checkPin(pin);
      if (kind && resolveOwnPrompt === resolvePrompt) closePrompt(kind);
      return kind !== null;
    },
    async enterPassword(password) {
      const resolveOwnPrompt = resolvePrompt;
      if (selectIsExpired(session.getState())) await session.getState().signInAgain(password);
      else await auth.reauthenticate(password);
      await vault.updateRecord((record) => applyPinAttempt(record, 'real'));
      if (resolveOwnPrompt === resolvePrompt) closePrompt('real');
    },
    cancelPrompt: () => closePrompt(null),
    async saveChoice(choice) {
      const access = get().settingsAccess;
      if (!access) return;
      const pinId = getPinId() ?? device.createId();
      const kind = await vault.saveChoice(pinId, choice, access);
      if (get().settingsAccess) set({ settingsAccess: kind });
      if (pinId !== getPinId()) await session.getState().updateSettings({ pinId });
    },
    async disablePin() {
      const access = get().settingsAccess;
      if (access === 'duress')
        await vault.updateRecord((record) => ({ ...record, decoyHashes: [] }));
      if (access !== 'real') return;
      await session.getState().updateSettings({ pinId: null });
      await vault.updateRecord(() => null);
    },
  }));

  function getPinId(): string | null {
    const current = session.getState();
    return current.status === 'deleted' ? null : (current.session?.user.pinId ?? null);
  }

  /** Resolves to the PIN that was entered, or to null when the prompt was closed without one. */
  async function requestPin(purpose: PinPurpose): Promise<PinKind | null> {
    if (getPinId() === null) return 'real';
    await vault.waitForRestore();
    const isEndRequested = purpose === 'end_sos';
    if (store.getState().status === 'off') {
      // It was switched off with the duress PIN, whose SOS is still active.
      if (isEndRequested) sos.getState().reportDuress(true);
      return 'duress';
    }
    closePrompt(null);
    const kind = await new Promise<PinKind | null>((resolve) => {
      resolvePrompt = resolve;
      store.setState({ purpose });
    });
    if (kind === 'duress') sos.getState().reportDuress(isEndRequested);
    return kind;
  }

  function closePrompt(kind: PinKind | null) {
    resolvePrompt?.(kind);
    resolvePrompt = undefined;
    store.setState({ purpose: null });
  }

  function publishStatus() {
    const { record, lockoutMs } = vault.store.getState();
    store.setState({ status: getPinStatus(getPinId(), record), lockoutMs });
  }

  function removeOutdatedData() {
    const { isRestored, requiresTracking } = sos.getState();
    const { record } = vault.store.getState();
    if (session.getState().status === 'signed_out') void vault.updateRecord(() => null);
    else if (record?.decoyHashes && isRestored && !requiresTracking)
      void vault.updateRecord((current) => ({ ...current, decoyHashes: null }));
  }

  vault.store.subscribe(publishStatus);
  void vault.waitForRestore().then(removeOutdatedData);
  session.subscribe(({ status }) => {
    if (status === 'signed_out') closePrompt(null);
    removeOutdatedData();
    publishStatus();
  });
  sos.subscribe((state, previous) => {
    // A PIN must not cover a new alert, nor end one that the walker has not seen.
    const hasNewAlert = state.screenRequestCount !== previous.screenRequestCount;
    if (hasNewAlert || (store.getState().purpose === 'end_sos' && !state.isAlerting))
      closePrompt(null);
    removeOutdatedData();
  });
  deviceStatus.subscribe(({ isForeground }) => {
    if (!isForeground) store.getState().closeSettings();
  });
  return store;
}
