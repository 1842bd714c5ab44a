import { LinksLoadingState } from '@/components/contacts/LinksLoadingState';
import { SosButton } from '@/components/sos/SosButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { WatchView } from '@/components/watch/WatchView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { contactStrings } from '@/constants/strings/contacts';
import { watchStrings } from '@/constants/strings/watch';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function WatchWalkerScreen({ navigation, route }: StackScreenProps<'WatchWalker'>) {
  const walkers = useAppStore('contacts', (state) => state.followedWalkers);
  const link = walkers?.find(({ id }) => id === route.params.contactLinkId);
  if (link) return <WatchView key={link.id} link={link} />;

  return (
    <Screen
      title={contactStrings.sections.watching}
      navigationAction="back"
      trailing={<SosButton />}
    >
      {walkers ? (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          {...watchStrings.ended}
          action={{ label: COMMON_STRINGS.done, onPress: navigation.goBack }}
        />
      ) : (
        <LinksLoadingState />
      )}
    </Screen>
  );
}
