export function SharingIndicator() {
  return null;
}
