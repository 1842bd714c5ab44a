import { useState } from 'react';

import { canReceivePractice } from '@domain/contacts/recipients';

import { LinksLoadingState } from '@/components/contacts/LinksLoadingState';
import { SelectableRow } from '@/components/sos/SelectableRow';
import { SosButton } from '@/components/sos/SosButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';
import { toggleItem } from '@/utils/toggle-item';

const strings = SOS_STRINGS.practice;

export function PracticeSosScreen({ navigation }: StackScreenProps<'PracticeSos'>) {
  const allContacts = useAppStore('contacts', (state) => state.contacts);
  const contacts = allContacts?.filter(canReceivePractice);
  const hasDeclinedContact = allContacts?.length !== contacts?.length;
  const startPractice = useAppStore('sos', (state) => state.startPractice);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A contact may be removed on another phone after being selected.
  const recipientIds = selectedIds.filter((id) => contacts?.some((contact) => contact.id === id));
  const hasContacts = contacts !== undefined && contacts.length > 0;

  function toggleContact(id: string) {
    setSelectedIds((ids) => toggleItem(ids, id));
  }

  return (
    <Screen
      title={strings.title}
      navigationAction="back"
      trailing={<SosButton />}
      footer={
        hasContacts && (
          <Button
            icon="bell-ring"
            label={recipientIds.length > 0 ? strings.start : strings.pickFirst}
            isDisabled={recipientIds.length === 0}
            onPress={() => startPractice(recipientIds)}
          />
        )
      }
    >
      {contacts && <OfflineNotice message={strings.offline} />}
      {contacts?.length === 0 && (
        <EmptyState
          icon="account-plus"
          title={strings.empty.title}
          message={strings.empty.message}
          action={{
            label: strings.empty.action,
            onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
          }}
        />
      )}
      <ListGroup>
        <ListRow icon="timer-outline" {...strings.steps.countdown} />
        <ListRow icon="bell-ring" tone="info" {...strings.steps.alert} />
        <ListRow icon="map-marker-off" tone="success" {...strings.steps.location} />
      </ListGroup>
      {contacts?.length !== 0 && <SectionHeader title={strings.pickTitle} />}
      {!contacts && <LinksLoadingState />}
      {hasContacts && (
        <ListGroup>
          {contacts.map(({ id, name, email }) => (
            <SelectableRow
              key={id}
              role="checkbox"
              title={name}
              subtitle={
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {email}
                </Text>
              }
              leading={<Avatar name={name} />}
              isSelected={recipientIds.includes(id)}
              onPress={() => toggleContact(id)}
            />
          ))}
        </ListGroup>
      )}
      {hasDeclinedContact && (
        <Text variant="caption" color="textSecondary">
          {strings.declinedNote}
        </Text>
      )}
    </Screen>
  );
}
