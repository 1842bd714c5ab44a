import { calculateArrivalCheckMinutes } from '@domain/check/check-progress';
import { WALKING_SPEED_M_PER_S } from '@domain/routing/route-candidate';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { ArrivalApp, FIX_INTERVAL_MS } from '../../support/arrival-app';
import { buildPosition } from '../../support/builders';
import { buildLine, buildPlan, buildRoute } from '../../support/route-builders';
import type { Random } from '../support/random';
import { type Point, SimulatedGps } from './simulated-gps';

/** Legs of 60 to 250 m that alternate between north and east or west. They stay in the town. */
function drawCorners({ drawChance, drawInteger }: Random): Point[] {
  const corners: Point[] = [[0, -250]];
  const legCount = drawInteger('legs', 3, 10);
  for (let index = 0; index < legCount; index += 1) {
    const [eastM, northM] = corners[index];
    const lengthM = drawInteger('leg length', 60, 250);
    if (index % 2 === 0) corners.push([eastM, northM + lengthM]);
    else {
      const isWest = Math.abs(eastM) > 250 ? eastM > 0 : drawChance('west', 0.5);
      corners.push([eastM + (isWest ? -lengthM : lengthM), northM]);
    }
  }
  return corners;
}

const measureDistanceM = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** A walker whose phone stays locked, with the signal and the network that the phone gets. */
export class SimulatedWalk {
  readonly phone = new ArrivalApp();
  readonly gps: SimulatedGps;
  promptCount = 0;
  /** The walker's true position, then the corners that are still ahead. */
  private path: Point[];
  private readonly speedMPerS: number;
  private outageEndsAt = 0;

  constructor(private readonly random: Random) {
    this.gps = new SimulatedGps(random);
    this.path = drawCorners(random);
    this.speedMPerS = random.drawInteger('speed', 80, 170) / 100;
  }

  get remainingM() {
    return this.path
      .slice(1)
      .reduce((totalM, corner, index) => totalM + measureDistanceM(this.path[index], corner), 0);
  }

  get isCheckRunning() {
    return this.phone.check.state === 'running';
  }

  async start() {
    const durationMin = calculateArrivalCheckMinutes(this.remainingM / WALKING_SPEED_M_PER_S);
    await this.phone.startWalk(buildLine(...this.path), durationMin);
    this.serveReroutes();
  }

  async relaunch() {
    await this.phone.relaunch();
    this.serveReroutes();
  }

  /** Walks until `remainingM` is left, or the check has ended. */
  async walkUntil(remainingM: number) {
    while (this.remainingM > remainingM && this.isCheckRunning) {
      this.advanceAlongPath((this.speedMPerS * FIX_INTERVAL_MS) / SECOND_MS);
      await this.step();
    }
  }

  /** Stands still for `durationMs`, or until the check has ended. */
  async stand(durationMs: number) {
    const endsAt = Date.now() + durationMs;
    while (Date.now() < endsAt && this.isCheckRunning) await this.step();
  }

  private serveReroutes() {
    this.phone.app.services.routeProvider.planRoute = async () => {
      const line = buildLine(...this.path, this.path.at(-1));
      return buildPlan({ candidates: [buildRoute({}, line)] });
    };
  }

  private advanceAlongPath(distanceM: number) {
    const [from, to, ...rest] = this.path;
    const ratio = distanceM / measureDistanceM(from, to);
    const interpolateAxis = (axis: 0 | 1) => from[axis] + (to[axis] - from[axis]) * ratio;
    this.path = ratio < 1 ? [[interpolateAxis(0), interpolateAxis(1)], to, ...rest] : [to, ...rest];
  }

  private async step() {
    const { phone, random } = this;
    if (Date.now() >= this.outageEndsAt) {
      phone.network = 'healthy';
      if (random.drawChance('outage', FIX_INTERVAL_MS / (5 * MINUTE_MS))) {
        phone.network = random.drawChance('lost response', 0.5) ? 'lost_response' : 'unreachable';
        this.outageEndsAt = Date.now() + random.drawInteger('outage length', 0, MINUTE_MS);
      }
    }
    const wasPrompting = phone.status.promptDueAt !== null;
    const fix = this.gps.measure(this.path[0]);
    await phone.step(fix && buildPosition(...fix.point), fix?.accuracyM);
    if (!wasPrompting && phone.status.promptDueAt !== null) this.promptCount += 1;
  }
}
