import type { StreetClosure } from '@domain/schemas/street-closure';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { COMMON_STRINGS } from '@/constants/strings/common';

import { StreetClosureRow } from './StreetClosureRow';

export function StreetClosureDialog({
  closure,
  onClose,
}: {
  closure: StreetClosure;
  onClose(): void;
}) {
  return (
    <Dialog isVisible title={CLOSURE_STRINGS.describeTitle(closure)} onClose={onClose}>
      <StreetClosureRow closure={closure} title={closure.reason} isPadded={false} />
      <Text color="textSecondary">{CLOSURE_STRINGS.routesAvoid}</Text>
      <Button variant="secondary" label={COMMON_STRINGS.close} onPress={onClose} />
    </Dialog>
  );
}
