export const APP_URL_PREFIX = 'waylight://';

/** Returns the link that opens Watch Walker in the contact's app. */
export function buildWatchAppLink(contactLinkId: string): string {
  return `${APP_URL_PREFIX}watch/${contactLinkId}`;
}
