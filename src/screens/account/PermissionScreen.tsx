import { PermissionExplanation } from '@/components/account/PermissionExplanation';
import { PERMISSION_STRINGS as strings } from '@/constants/strings/permissions';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { PERMISSION_STEPS } from '@/stores/account/permission-intro-store';
import type { PermissionName } from '@/stores/permissions-store';

/** One step of a new walker's set-up. */
export function PermissionScreen({ name }: { name: PermissionName }) {
  const promptForPermission = useAppStore('permissions', (state) => state.prompt);
  const markExplained = useAppStore('permissionIntro', (state) => state.markExplained);
  const completeStep = () => markExplained(name);
  // iOS has no button that skips the step, so a failed prompt completes it too.
  const prompt = useAction(() => promptForPermission(name).finally(completeStep));

  return (
    <PermissionExplanation
      name={name}
      title={strings.title}
      subtitle={strings.describeStep(PERMISSION_STEPS.indexOf(name) + 1, PERMISSION_STEPS.length)}
      isPending={prompt.isPending}
      onContinue={prompt.run}
      onDecline={completeStep}
    />
  );
}
