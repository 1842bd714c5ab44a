import type { StreetClosure } from '@domain/schemas/street-closure';
import { formatTimeWithDate } from '@domain/town/town-time';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { useServices } from '@/hooks/use-app-context';

export function StreetClosureRow({ closure, ...props }: ListRowProps & { closure: StreetClosure }) {
  const { serverClock, town } = useServices();
  const time = formatTimeWithDate(closure.expiresAt, serverClock.now(), town.config.timeZone);
  return (
    <ListRow
      icon="minus-circle"
      tone="danger"
      subtitle={CLOSURE_STRINGS.describeUntil(time)}
      {...props}
    />
  );
}
