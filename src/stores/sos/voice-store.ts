import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import type { PermissionStatus } from '@/services/device';
import { type ListeningStatus, listenForPhrase } from '@/services/sos/phrase-listener';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import { reportFailure } from '@/utils/log-failure';

import type { SosStore } from './sos-store';

type VoiceStatus = 'off' | 'starting' | 'paused' | ListeningStatus;
export type VoiceTestStep = 'level' | 'phrase' | 'heard_once' | 'passed' | 'finished';

interface VoiceState {
  /** The state of the microphone's current use: the trigger or, while it runs, the test. */
  status: VoiceStatus;
  /** Null until the system has responded. */
  permission: PermissionStatus | null;
  isOnDevice: boolean | null;
  /** Until it is null or `finished`, the phrase starts no SOS. */
  testStep: VoiceTestStep | null;
  /** From 0 to 1, in the test's `level` step. */
  inputLevel: number;
  /** Shows the system's prompt, or its settings app. Resolves to whether it is now granted. */
  requestPermission(): Promise<boolean>;
  setTestStep(step: 'level' | 'phrase' | null): void;
}

export type VoiceStore = StoreApi<VoiceState>;

/** Only one of these may hold the microphone at a time. */
type MicrophoneMode = 'none' | 'denied' | 'paused' | 'meter' | 'test' | 'trigger';
type MicrophoneRelease = (() => void | Promise<void>) | void;

/** A passed test ignores the phrase for this long, in case the walker is still saying it. */
const PASSED_STEP_DURATION_MS = 5 * SECOND_MS;
/** An expired check and its SOS arrive through separate listeners, at most this far apart. */
const EXPIRED_CHECK_SOS_DELAY_MS = 15 * SECOND_MS;

function isVoiceTestRunning(testStep: VoiceTestStep | null): boolean {
  return testStep !== null && testStep !== 'finished';
}

export function createVoiceStore(
  { device }: Services,
  stores: CoreStores & { check: CheckStore; sos: SosStore },
): VoiceStore {
  const { speechRecognizer } = device;
  let current: { mode: MicrophoneMode; phrase: string } = { mode: 'none', phrase: '' };
  let releaseMicrophone: MicrophoneRelease;
  let isAwaitingCheckSos = false;
  const microphoneMutex = new Mutex();

  const store = createStore<VoiceState>((set, get) => ({
    status: 'off',
    permission: null,
    isOnDevice: null,
    testStep: null,
    inputLevel: 0,
    async requestPermission() {
      if (get().permission === 'blocked') await device.systemLinks.openAppSettings();
      else set({ permission: await speechRecognizer.requestPermission() });
      return get().permission === 'granted';
    },
    setTestStep: (testStep) => set({ testStep, inputLevel: 0 }),
  }));

  async function refreshPermission() {
    store.setState({ permission: await speechRecognizer.getPermission() });
    store.setState({ isOnDevice: await speechRecognizer.supportsOnDeviceRecognition() });
  }

  /** True during an SOS, shown or concealed, and whenever one may be active but is not yet known. */
  function isSilenceRequired(): boolean {
    const sos = stores.sos.getState();
    const check = stores.check.getState();
    if (!sos.isRestored || !check.isRestored) return true;
    return sos.requiresTracking || check.phase === 'overdue' || isAwaitingCheckSos;
  }

  function selectMicrophoneMode(): MicrophoneMode {
    const { permission, testStep } = store.getState();
    const user = stores.session.getState().session?.user;
    if (!user || !permission || !stores.deviceStatus.getState().isForeground) return 'none';
    // Haptics are the only sign of a voice-started SOS, so they must not depend on the audio session.
    if (stores.sos.getState().phase === 'countdown' || testStep === 'passed') return 'none';
    const isTesting = isVoiceTestRunning(testStep);
    if (!isTesting && !user.voiceEnabled) return 'none';
    if (permission !== 'granted') return 'denied';
    if (testStep === 'level') return 'meter';
    // `paused` is shown to the walker, so it would reveal a concealed SOS.
    if (speechRecognizer.playsTones && isSilenceRequired())
      return stores.sos.getState().isInProgress ? 'paused' : 'none';
    return isTesting ? 'test' : 'trigger';
  }

  function setStatus(status: VoiceStatus) {
    store.setState(status === 'permission_denied' ? { status, permission: 'denied' } : { status });
  }

  function completeVoiceTest() {
    store.setState({ testStep: 'passed' });
    setTimeout(() => {
      if (store.getState().testStep === 'passed') store.setState({ testStep: 'finished' });
    }, PASSED_STEP_DURATION_MS);
  }

  async function acquireMicrophone({ mode, phrase }: typeof current): Promise<MicrophoneRelease> {
    if (mode === 'none') return store.setState({ status: 'off' });
    if (mode === 'denied') return store.setState({ status: 'permission_denied' });
    if (mode === 'paused') return store.setState({ status: 'paused' });
    setStatus('starting');
    if (mode === 'meter') {
      return device.microphone.startMetering((inputLevel) => store.setState({ inputLevel }));
    }
    // The step is read when the phrase is heard, because releasing the microphone is asynchronous.
    return listenForPhrase(device, phrase, {
      onStatus: setStatus,
      onFirstPhrase() {
        if (store.getState().testStep === 'phrase') store.setState({ testStep: 'heard_once' });
      },
      onTrigger() {
        if (isVoiceTestRunning(store.getState().testStep)) completeVoiceTest();
        else if (mode === 'trigger') stores.sos.getState().press('voice');
      },
    });
  }

  async function stopMicrophone() {
    const release = releaseMicrophone;
    releaseMicrophone = undefined;
    await release?.();
  }

  function updateMicrophone() {
    const phrase = stores.session.getState().session?.user.voicePhrase ?? '';
    const next = { mode: selectMicrophoneMode(), phrase };
    if (next.mode === current.mode && next.phrase === current.phrase) return;
    current = next;
    microphoneMutex.runExclusive(stopMicrophone).catch(reportFailure('releaseMicrophone'));
    microphoneMutex
      .runExclusive(async () => {
        if (next === current) releaseMicrophone = await acquireMicrophone(next);
      })
      .catch((error: unknown) => {
        reportFailure('openMicrophone')(error);
        setStatus('unavailable');
      });
  }

  const reportRefreshFailure = reportFailure('readMicrophonePermission');
  store.subscribe(updateMicrophone);
  stores.session.subscribe(updateMicrophone);
  stores.sos.subscribe(updateMicrophone);
  stores.check.subscribe(({ outcome }, previous) => {
    if (outcome === 'expired' && previous.outcome !== 'expired') {
      isAwaitingCheckSos = true;
      setTimeout(() => {
        isAwaitingCheckSos = false;
        updateMicrophone();
      }, EXPIRED_CHECK_SOS_DELAY_MS);
    }
    updateMicrophone();
  });
  stores.deviceStatus.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    if (isForeground) refreshPermission().catch(reportRefreshFailure);
    // A test that the walker left running would keep the trigger off when they return.
    if (!isForeground) store.setState({ testStep: null });
    updateMicrophone();
  });
  refreshPermission().catch(reportRefreshFailure);
  return store;
}
