export function WalkRedirect() {
  return null;
}
