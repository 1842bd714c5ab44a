import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { READINESS_STRINGS as strings } from '@/constants/strings/readiness';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export function EmailVerificationButtons() {
  const { auth } = useServices();
  const showToast = useToast();
  const email = useAppStore('session', (state) => state.session?.user.email ?? '');

  const recheck = useAction(async () => {
    const { isEmailVerified } = await auth.refreshAccount();
    if (isEmailVerified) showToast(strings.emailVerified);
    else showToast(strings.emailStillUnverified, 'info');
  });
  const resend = useAction(async () => {
    await auth.sendVerificationEmail();
    showToast(strings.describeEmailSent(email));
  });

  return (
    <ButtonRow>
      <Button
        size="compact"
        label={strings.failures.email_unverified.fix}
        isLoading={recheck.isPending}
        onPress={recheck.run}
      />
      <Button
        size="compact"
        variant="secondary"
        label={strings.resendEmail}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </ButtonRow>
  );
}
