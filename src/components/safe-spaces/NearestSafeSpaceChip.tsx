export function NearestSafeSpaceChip() {
  return null;
}
