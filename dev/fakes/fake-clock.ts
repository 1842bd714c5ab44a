import { type Clock, systemClock } from '@domain/time';

/** A clock that runs `offsetMs` ahead of `baseClock`. */
export class FakeClock implements Clock {
  offsetMs = 0;
  /** While set, it replaces the time of `baseClock`. */
  pausedAt: number | null = null;

  constructor(private readonly baseClock: Clock = systemClock) {}

  now(): number {
    return (this.pausedAt ?? this.baseClock.now()) + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
