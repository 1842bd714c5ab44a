import type { SosSummary } from '@domain/schemas/contact';

import { Notice } from '@/components/ui/Notice';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useServices } from '@/hooks/use-app-context';
import { formatClockTime } from '@/utils/format-time';

/** Says how a recent SOS ended, without a claim about the walker now. */
export function EarlierSosNotice({ walkerName, sos }: { walkerName: string; sos: SosSummary }) {
  const { timeZone } = useServices().town.config;
  if (sos.isPractice || sos.resolvedAt === null) return null;
  const time = formatClockTime(sos.resolvedAt, timeZone);
  return <Notice icon="history" message={WATCH_STRINGS.describeEarlierSos(walkerName, time)} />;
}
