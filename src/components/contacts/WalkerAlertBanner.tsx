export function WalkerAlertBanner() {
  return null;
}
