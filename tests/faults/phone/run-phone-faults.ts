import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

import { buildContactLink, buildSosSummary, START_TIME } from '../../support/builders';
import { createRandom, type Random } from '../support/random';
import { NETWORK_FAULTS } from './faulty-network';
import { Simulation } from './simulation';

const ACTION_COUNT = 30;
const SETTLING_MS = 30 * SECOND_MS;
const PAUSES_MS = [0, 0, 250, 500, 1_000, 1_000, 2_000, 4_000, 6_000, 12_000];
const CLOCK_CHANGES_MS = [-HOUR_MS, -20 * SECOND_MS, -3 * SECOND_MS, 3 * SECOND_MS, HOUR_MS];

function drawItem<Item>(random: Random, key: string, items: readonly Item[]): Item {
  return items[random.drawInteger(key, 0, items.length - 1)];
}

/** Unlocks the phone and returns its stores' state, for an action of the walker. */
function openApp({ app }: Simulation) {
  app.device.appLifecycle.setForeground(true);
  return { sos: app.stores.sos.getState(), check: app.stores.check.getState() };
}

function pressSos(simulation: Simulation, trigger: 'button' | 'voice') {
  const { sos } = openApp(simulation);
  sos.press(trigger);
  const press = simulation.app.stores.sos.getState().unconfirmedPress;
  // During an SOS, only the phrase is a new request, and only once the SOS is active.
  const isRepeat = trigger === 'voice' && sos.phase === 'active' && !sos.unconfirmedPress;
  if (!sos.isAlerting || isRepeat) simulation.checker.recordPress(press?.id);
}

function endSos(simulation: Simulation) {
  const { sos } = openApp(simulation);
  if (!sos.isAlerting) return sos.dismiss();
  simulation.checker.recordSosEnd();
  if (sos.phase === 'countdown') return sos.cancel();
  simulation.checker.recordRealResolve();
  sos.resolve();
}

/** As the PIN store does for the duress PIN, on the SOS screen or anywhere else. */
function enterDuressPin(simulation: Simulation) {
  const { sos } = openApp(simulation);
  if (sos.phase === 'countdown') return;
  if (sos.isAlerting) simulation.checker.recordSosEnd();
  sos.reportDuress(sos.isAlerting);
  simulation.checker.recordDuress(simulation.getLatestId());
}

function endConcealedSos(simulation: Simulation) {
  const { sos } = openApp(simulation);
  if (sos.duressState !== 'active' || sos.isAlerting) return;
  simulation.checker.recordRealResolve();
  sos.endConcealedSos();
}

function operateCheck(simulation: Simulation, random: Random) {
  const { check } = openApp(simulation);
  if (!check.runningCheck) {
    const request = { deadline: { durationMin: 5 }, note: null, isArrivalCheck: false };
    // A failed start is shown to the walker, and the checker verifies the resulting state.
    return void Promise.allSettled([check.start(request)]);
  }
  const action = drawItem(random, 'check', ['confirm', 'cancel', 'extend'] as const);
  // The screen disables Extend while an end is pending.
  if (action === 'extend' && check.pendingAction) return;
  simulation.checker.recordCheckCommand(check.runningCheck.id, action);
  check.submitCommand(action);
}

/** Lets a 5-minute check run to about its due time. */
async function waitForDueTime(simulation: Simulation, random: Random) {
  const remainingMs = (simulation.server.findRunningCheck()?.dueAt ?? Infinity) - Date.now();
  const marginMs = random.drawInteger('margin', -5, 15) * SECOND_MS;
  if (remainingMs <= 5 * MINUTE_MS) await simulation.advance(remainingMs - marginMs);
}

function alertFollowedWalker({ app }: Simulation) {
  const sos = buildSosSummary({ alertedAt: Date.now() });
  app.services.contacts.followedWalkers.emit([buildContactLink({ sos })]);
}

async function runUntilConverged(simulation: Simulation) {
  simulation.setNetworkMode('healthy');
  simulation.setSignInRevoked(false);
  // A locked phone must send too, so the app opens only halfway.
  await simulation.advance(SETTLING_MS / 2);
  openApp(simulation);
  await simulation.advance(SETTLING_MS);
  simulation.checker.checkConvergence();
}

type Action = (simulation: Simulation, random: Random) => unknown;

const ACTIONS: [name: string, weight: number, run: Action][] = [
  ['press', 5, (simulation) => pressSos(simulation, 'button')],
  ['say the phrase', 1, (simulation) => pressSos(simulation, 'voice')],
  ['cancel, resolve or dismiss', 6, endSos],
  ['duress PIN', 2, enterDuressPin],
  ['end a concealed SOS', 1, endConcealedSos],
  ['check command', 4, operateCheck],
  ['wait for the due time', 1, waitForDueTime],
  ['relaunch', 3, (simulation) => simulation.launch()],
  ['lock', 3, ({ app }) => app.device.appLifecycle.setForeground(false)],
  [
    'network fault',
    5,
    (simulation, random) => simulation.setNetworkMode(drawItem(random, 'network', NETWORK_FAULTS)),
  ],
  ['go offline', 2, (simulation) => simulation.setNetworkMode('offline')],
  ['network returns', 4, (simulation) => simulation.setNetworkMode('healthy')],
  [
    'revoke or sign in',
    1,
    (simulation, random) => {
      const isRevoked = !simulation.isSignInRevoked && random.drawChance('revoke', 0.5);
      if (!isRevoked) openApp(simulation);
      simulation.setSignInRevoked(isRevoked);
    },
  ],
  [
    'clock change',
    1,
    ({ app }, random) => app.device.clock.advance(drawItem(random, 'clock', CLOCK_CHANGES_MS)),
  ],
  [
    'fill or free storage',
    1,
    ({ app }) => (app.device.storage.isWriteFailing = !app.device.storage.isWriteFailing),
  ],
  ['followed walker alerts', 1, alertFollowedWalker],
  ['converge', 1, runUntilConverged],
];
const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => Array<typeof action>(action[1]).fill(action));

async function runSequence(seed: number) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const random = createRandom(seed);
  const simulation = new Simulation(random);
  const { checker } = simulation;
  const trace: string[] = [];
  await simulation.launch();

  for (let index = 0; index <= ACTION_COUNT && checker.violations.size === 0; index += 1) {
    const [name, , run] =
      index < ACTION_COUNT ? drawItem(random, 'action', WEIGHTED_ACTIONS) : ACTIONS.at(-1);
    const startedAtS = (Date.now() - START_TIME) / SECOND_MS;
    await run(simulation, random);
    await simulation.advance(drawItem(random, 'pause', PAUSES_MS));
    const { sos, check } = simulation.app.stores;
    trace.push(
      `${startedAtS} s ${name} -> ${simulation.network.mode}, SOS ${sos.getState().phase}, check ${check.getState().phase}`,
    );
  }
  return { simulation, trace };
}

/** Runs one sequence for each seed from `firstSeed`. A failure lists the actions that led to it. */
export async function runPhoneFaults(firstSeed: number, sequenceCount: number) {
  // Full storage and Auth errors log a warning each time.
  jest.spyOn(console, 'warn').mockImplementation();
  const failures: { seed: number; violations: string[]; trace: string[] }[] = [];
  const sequenceCountByPhase: Record<string, number> = {};
  const counts = {
    sequences: sequenceCount,
    sosEvents: 0,
    duressEvents: 0,
    checks: 0,
    expiredChecks: 0,
    maxDepartureDelayMs: 0,
  };

  for (let seed = firstSeed; seed < firstSeed + sequenceCount; seed += 1) {
    const { simulation, trace } = await runSequence(seed);
    const { checker, server } = simulation;
    if (checker.violations.size > 0)
      failures.push({ seed, violations: [...checker.violations], trace });
    counts.sosEvents += server.events.size;
    counts.duressEvents += [...server.events.values()].filter(({ duressAt }) => duressAt).length;
    counts.checks += server.checks.size;
    counts.expiredChecks += [...server.checks.values()].filter(({ sosId }) => sosId).length;
    counts.maxDepartureDelayMs = Math.max(counts.maxDepartureDelayMs, checker.maxDepartureDelayMs);
    for (const phase of checker.shownPhases)
      sequenceCountByPhase[phase] = (sequenceCountByPhase[phase] ?? 0) + 1;
  }
  return { failures, counts: { ...counts, sequenceCountByPhase } };
}
