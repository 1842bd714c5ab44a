import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { START_TIME } from '../../support/builders';
import { createRandom, type Random } from '../support/random';
import { SimulatedWalk } from './simulated-walk';

const MAX_ALERT_DELAY_MS = 11 * MINUTE_MS;
const MAX_SHORT_STOP_MS = 4 * MINUTE_MS;
/** Only accurate fixes prove a stop or an arrival, so the gaps at the final position are short. */
const MAX_FINAL_GAP_MS = 20 * SECOND_MS;
/** A walker who stops nearer than this may count as having arrived. */
const MIN_FINAL_STOP_DISTANCE_M = 120;

/** Walks until `finalRemainingM` is left, with up to three short stops and perhaps a relaunch. */
async function walkWithStops(walk: SimulatedWalk, random: Random, finalRemainingM: number) {
  const { drawChance, drawInteger } = random;
  const stopCount = drawInteger('stops', 0, 3);
  for (let index = 0; index < stopCount; index += 1) {
    // The walker covers at least 50 m between two stops.
    const maxRemainingM = walk.remainingM - 50;
    if (maxRemainingM < finalRemainingM + 50) break;
    await walk.walkUntil(drawInteger('stop position', finalRemainingM + 50, maxRemainingM));
    await walk.stand(drawInteger('stop length', 10 * SECOND_MS, MAX_SHORT_STOP_MS));
    if (drawChance('relaunch', 0.1)) await walk.relaunch();
  }
  await walk.walkUntil(finalRemainingM);
}

async function runWalk(seed: number, stopsPermanently: boolean) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const random = createRandom(stopsPermanently ? -seed : seed);
  const walk = new SimulatedWalk(random);
  await walk.start();
  const finalRemainingM = stopsPermanently
    ? random.drawInteger('final stop', MIN_FINAL_STOP_DISTANCE_M, walk.remainingM - 50)
    : 0;
  await walkWithStops(walk, random, finalRemainingM);
  const wasRunning = walk.isCheckRunning;
  const stoppedAt = Date.now();
  walk.gps.limitGaps(MAX_FINAL_GAP_MS);
  await walk.stand(60 * MINUTE_MS);
  return { walk, wasRunning, state: walk.phone.check.state, delayMs: Date.now() - stoppedAt };
}

/** Runs two walks for each seed from `firstSeed`: one that arrives, and one that stops permanently. */
export async function runWalkFaults(firstSeed: number, seedCount: number) {
  // Each network outage logs a warning.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const failures: string[] = [];
  const counts = { gaps: 0, moves: 0, arrivingWalksWithPrompt: 0, maxStayMs: 0 };
  const alertDelaysMs: number[] = [];

  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const arriving = await runWalk(seed, false);
    if (arriving.state !== 'confirmed')
      failures.push(`seed ${seed}: the check of a walk that arrives is ${arriving.state}`);
    counts.gaps += arriving.walk.gps.gapCount;
    counts.moves += arriving.walk.phone.check.revision;
    counts.arrivingWalksWithPrompt += Math.min(1, arriving.walk.promptCount);
    counts.maxStayMs = Math.max(counts.maxStayMs, arriving.delayMs);

    const { wasRunning, state, delayMs } = await runWalk(seed, true);
    if (!wasRunning) failures.push(`seed ${seed}: the check is ${state} before the final stop`);
    else if (state !== 'expired' || delayMs > MAX_ALERT_DELAY_MS)
      failures.push(`seed ${seed}: the check is ${state} ${delayMs} ms after the final stop`);
    alertDelaysMs.push(delayMs);
    jest.mocked(console.warn).mockClear();
  }
  alertDelaysMs.sort((first, second) => first - second);
  const medianAlertDelayMs = alertDelaysMs[Math.floor(seedCount / 2)];
  return {
    failures,
    counts: { ...counts, medianAlertDelayMs, maxAlertDelayMs: alertDelaysMs.at(-1) },
  };
}
