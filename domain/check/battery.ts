const CRITICAL_PERCENT = 10;
/** Above `CRITICAL_PERCENT`, so that a reading that fluctuates does not repeat the warning. */
const RECOVERED_PERCENT = 15;

/** `level` is from 0 to 1, or null when the phone does not report it. */
export function isBatteryCritical(level: number | null, wasCritical: boolean): boolean {
  if (level === null) return wasCritical;
  const percent = Math.round(level * 100);
  return wasCritical ? percent < RECOVERED_PERCENT : percent <= CRITICAL_PERCENT;
}
