export const DAY_MINUTES = 24 * 60;

/** Returns the minutes since midnight of an HH:MM `time`. */
export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The inverse of `convertTimeToMinutes`. */
export function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
