import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import { isReachable } from '@domain/contacts/recipients';
import { MAX_CONTACT_COUNT } from '@domain/limits';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { ContactList } from '@/components/contacts/ContactList';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { WatchingList } from '@/components/watch/WatchingList';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useAppStore } from '@/hooks/use-app-context';
import type { TabParams } from '@/types/navigation';

const { sections } = CONTACT_STRINGS;

export function ContactsScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Contacts'>) {
  const rootNavigation = useNavigation();
  const contactCount = useAppStore('contacts', (state) => state.contacts?.length ?? 0);
  const reachableCount = useAppStore(
    'contacts',
    (state) => state.contacts?.filter(isReachable).length ?? 0,
  );
  const watchingCount = useAppStore(
    'contacts',
    (state) => (state.followedWalkers?.length ?? 0) + state.invitations.length,
  );
  const section = route.params?.section ?? 'mine';
  const isFull = contactCount >= MAX_CONTACT_COUNT;

  function getSubtitle() {
    if (section === 'watching') return CONTACT_STRINGS.watchingSubtitle;
    return contactCount > 0
      ? CONTACT_STRINGS.describeCount(contactCount, MAX_CONTACT_COUNT, reachableCount)
      : CONTACT_STRINGS.emptySubtitle;
  }

  const footer = section === 'mine' && contactCount > 0 && (
    <>
      {isFull && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {CONTACT_STRINGS.limitReached}
        </Text>
      )}
      <Button
        icon="account-plus"
        label={CONTACT_STRINGS.add}
        isDisabled={isFull}
        onPress={() => rootNavigation.navigate('ContactForm')}
      />
    </>
  );

  return (
    <Screen
      title={CONTACT_STRINGS.title}
      subtitle={getSubtitle()}
      trailing={<SosButton />}
      footer={footer}
    >
      <CheckTimePill />
      <SegmentedControl
        label={sections.label}
        options={[
          { value: 'mine', label: sections.mine },
          { value: 'watching', label: sections.watching, count: watchingCount },
        ]}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section === 'mine' ? <ContactList /> : <WatchingList />}
    </Screen>
  );
}
