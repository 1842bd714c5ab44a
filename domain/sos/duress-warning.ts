/** What a contact is told after the duress PIN, in the e-mail, the page and the app. */
export function buildDuressWarning(walkerName: string, emergencyNumber: string) {
  return {
    title: `Call ${emergencyNumber}. Don’t call or text ${walkerName}.`,
    message: `${walkerName} may have been forced to say they’re safe. Someone may be watching their phone, so don’t trust a message from it.`,
  };
}
