export function SosRedirect() {
  return null;
}
