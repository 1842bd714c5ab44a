export function CheckTimePill() {
  return null;
}
