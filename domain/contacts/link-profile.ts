import { sanitizeName } from '../sanitize-name';
import type { ContactLink } from '../schemas/contact';
import type { User } from '../schemas/user';

/** True when `link` shows its contact a name or phone that `owner` has since changed. */
export function hasOutdatedProfile({ status, ownerName, ownerPhone }: ContactLink, owner: User) {
  return (
    (status !== 'removed' && ownerName !== sanitizeName(owner.displayName)) ||
    (status === 'accepted' && ownerPhone !== owner.phone)
  );
}
