import type { ContactLink } from '../schemas/contact';

/** True when an SOS can be expected to reach this contact. Use it to count who will be alerted. */
export function isReachable({ emailProblem }: Pick<ContactLink, 'emailProblem'>): boolean {
  return emailProblem === null;
}

/** True when an SOS would alert no one. False while the contacts are unknown. */
export function hasNoReachableContact(contacts: readonly ContactLink[] | null): boolean {
  return contacts !== null && !contacts.some(isReachable);
}

/** A practice skips people who have declined. */
export function canReceivePractice({ status }: Pick<ContactLink, 'status'>): boolean {
  return status !== 'declined';
}

/** Returns whom the server sends an alert. An unknown address is tried, because it may exist now. */
export function selectAlertRecipients(
  practiceContactLinkIds: readonly string[] | null,
  links: readonly ContactLink[],
): ContactLink[] {
  return links.filter((link) =>
    practiceContactLinkIds
      ? practiceContactLinkIds.includes(link.id) && canReceivePractice(link)
      : link.emailProblem !== 'stopped',
  );
}
