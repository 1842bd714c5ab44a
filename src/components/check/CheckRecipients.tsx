import { hasNoReachableContact, isReachable } from '@domain/contacts/recipients';

import { NoContactsNotice } from '@/components/contacts/NoContactsNotice';
import { RecipientsLoadingState } from '@/components/contacts/RecipientsLoadingState';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useAppStore } from '@/hooks/use-app-context';
import { formatNameList } from '@/utils/format-names';

export function CheckRecipients() {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  if (!contacts) return <RecipientsLoadingState />;
  if (hasNoReachableContact(contacts)) return <NoContactsNotice hasAddAction />;

  const names = contacts.filter(isReachable).map(({ name }) => name);
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<AvatarStack names={names} />}
        title={formatNameList(names)}
        subtitle={CHECK_STRINGS.recipientsSubtitle}
      />
    </Card>
  );
}
