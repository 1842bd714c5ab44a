/** A null `dueAt` means that nothing is scheduled. */
export function isDue(dueAt: number | null, now: number): boolean {
  return dueAt !== null && dueAt <= now;
}
