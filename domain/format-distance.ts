/** Rounds to 1 m below 20 m, to 10 m below 1 km, to 0.1 km below 10 km, and then to 1 km. */
export function formatDistance(distanceM: number): string {
  const stepM = distanceM < 20 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1_000) return `${roundedM} m`;
  const fractionDigitCount = distanceM < 10_000 ? 1 : 0;
  return `${Number((distanceM / 1_000).toFixed(fractionDigitCount))} km`;
}
