import { PermissionExplanation } from '@/components/account/PermissionExplanation';
import { PERMISSION_STRINGS } from '@/constants/strings/permissions';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

/** Google Play's prominent disclosure, for a location request that is made after set-up. */
export function LocationDisclosureScreen({
  navigation,
  route,
}: StackScreenProps<'LocationDisclosure'>) {
  const { name } = route.params;
  const requestPermission = useAppStore('permissions', (state) => state.request);
  const agree = useAction(() => {
    // The screen closes first, because an SOS may open above it while the system prompts.
    navigation.goBack();
    return requestPermission(name);
  });

  return (
    <PermissionExplanation
      name={name}
      title={PERMISSION_STRINGS.disclosureTitle}
      onContinue={agree.run}
      onDecline={navigation.goBack}
    />
  );
}
