import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { Random } from '../support/random';

export type Point = [eastM: number, northM: number];

/** A phone reports the radius that holds 68% of its fixes, which is 1.5 standard deviations. */
const ACCURACY_PER_DEVIATION = 1.5;
/** Between fixes 2 s apart. The error then drifts over about 20 s. */
const ERROR_CORRELATION = 0.9;
const OUTLIER_PROBABILITY = 0.01;

/** Alternates a usable signal with gaps, in which there is either no fix or an inaccurate one. */
export class SimulatedGps {
  gapCount = 0;
  private maxGapMs = 8 * MINUTE_MS;
  private period = { endsAt: 0, isGap: true, accuracyM: null as number | null };
  private error: Point = [0, 0];

  constructor(private readonly random: Random) {}

  /** Also shortens a gap that is under way. */
  limitGaps(maxGapMs: number) {
    this.maxGapMs = maxGapMs;
    if (this.period.isGap) this.period.endsAt = Math.min(this.period.endsAt, Date.now() + maxGapMs);
  }

  /** Returns the fix of a phone that is at `point`, or null. */
  measure(point: Point): { point: Point; accuracyM: number } | null {
    if (Date.now() >= this.period.endsAt) this.startPeriod();
    const { accuracyM } = this.period;
    if (accuracyM === null) return null;

    const innovationWeight = Math.sqrt(1 - ERROR_CORRELATION ** 2);
    const advanceError = (error: number) =>
      error * ERROR_CORRELATION + innovationWeight * this.drawNormal();
    this.error = [advanceError(this.error[0]), advanceError(this.error[1])];
    const isOutlier = this.random.drawChance('outlier', OUTLIER_PROBABILITY);
    const addError = (axis: 0 | 1) =>
      point[axis] +
      (this.error[axis] * accuracyM) / ACCURACY_PER_DEVIATION +
      (isOutlier ? this.random.drawInteger('jump', -120, 120) : 0);
    return { point: [addError(0), addError(1)], accuracyM };
  }

  private startPeriod() {
    const { drawChance, drawInteger } = this.random;
    if (!this.period.isGap && drawChance('gap', 0.35)) {
      const accuracyM = drawChance('weak', 0.5) ? drawInteger('weak accuracy', 55, 300) : null;
      const endsAt = Date.now() + drawInteger('gap length', 10 * SECOND_MS, this.maxGapMs);
      this.period = { endsAt, isGap: true, accuracyM };
      this.gapCount += 1;
      return;
    }
    const accuracyM = drawInteger('accuracy', 4, drawChance('tall buildings', 0.2) ? 30 : 15);
    const endsAt = Date.now() + drawInteger('signal length', MINUTE_MS, 4 * MINUTE_MS);
    this.period = { endsAt, isGap: false, accuracyM };
  }

  /** The Box-Muller transform. */
  private drawNormal() {
    const drawFraction = () => this.random.drawInteger('noise', 1, 1e9) / 1e9;
    return Math.sqrt(-2 * Math.log(drawFraction())) * Math.cos(2 * Math.PI * drawFraction());
  }
}
