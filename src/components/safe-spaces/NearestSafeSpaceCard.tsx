export function NearestSafeSpaceCard() {
  return null;
}
