import { LinksLoadingState } from '@/components/contacts/LinksLoadingState';
import { SosButton } from '@/components/sos/SosButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { WatchView } from '@/components/watch/WatchView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function WatchWalkerScreen({ navigation, route }: StackScreenProps<'WatchWalker'>) {
  const walkers = useAppStore('contacts', (state) => state.followedWalkers);
  const link = walkers?.find(({ id }) => id === route.params.contactLinkId);
  if (link) return <WatchView key={link.id} link={link} />;

  return (
    <Screen
      title={CONTACT_STRINGS.sections.watching}
      navigationAction="back"
      trailing={<SosButton />}
    >
      {walkers ? (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          {...WATCH_STRINGS.ended}
          action={{ label: COMMON_STRINGS.done, onPress: navigation.goBack }}
        />
      ) : (
        <LinksLoadingState />
      )}
    </Screen>
  );
}
