import { type Clock, systemClock } from '@domain/time';

/** A clock that runs `offsetMs` ahead of `baseClock`. */
export class FakeClock implements Clock {
  offsetMs = 0;

  constructor(private readonly baseClock: Clock = systemClock) {}

  now(): number {
    return this.baseClock.now() + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
