export function DefaultCheckRow() {
  return null;
}
