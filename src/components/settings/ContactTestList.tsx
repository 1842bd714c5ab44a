import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAppStore } from '@/hooks/use-app-context';

const strings = WATCH_STRINGS.tests;

/** Lists the accepted contacts, and whether each has opened a test alert or a practice. */
export function ContactTestList() {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const acceptedContacts = contacts?.filter(({ status }) => status === 'accepted') ?? [];
  if (acceptedContacts.length === 0) return null;

  return (
    <>
      <SectionHeader title={strings.title} />
      <ListGroup>
        {acceptedContacts.map(({ id, name, testOpenedAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={testOpenedAt ? strings.opened : strings.notOpened}
            trailing={testOpenedAt ? <Icon name="check-circle" color="success" /> : undefined}
          />
        ))}
      </ListGroup>
      {acceptedContacts.some(({ testOpenedAt }) => !testOpenedAt) && (
        <Text variant="caption" color="textSecondary">
          {strings.advice}
        </Text>
      )}
    </>
  );
}
