import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useIsSlow } from './use-is-slow';

export interface SubmitFooterProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled'
> {
  action: { isPending: boolean; errorMessage: string | null };
}

/** A form's submit button. It reports a slow or failed request, and offers a retry after a failure. */
export function SubmitFooter({
  action: { isPending, errorMessage },
  label,
  ...buttonProps
}: SubmitFooterProps) {
  const isSlow = useIsSlow(isPending);
  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isSlow && <Notice tone="warning" icon="timer-sand" message={ACCOUNT_STRINGS.slowRequest} />}
      <Button
        {...buttonProps}
        label={errorMessage ? COMMON_STRINGS.retry : label}
        isLoading={isPending}
      />
    </>
  );
}
