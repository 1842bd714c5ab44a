import { SOS_STRINGS } from '@/constants/strings/sos';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

import { WalkNotice } from './WalkNotice';

export function ActiveSosNotice() {
  const title = useAppStore('sos', ({ isInProgress, phase }) =>
    isInProgress && phase ? SOS_STRINGS.summaries[phase] : null,
  );
  const openSos = useAppStore('sos', (state) => state.open);
  useAnnouncement(title);
  if (!title) return null;
  const action = { label: SOS_STRINGS.open, onPress: openSos };
  return <WalkNotice icon="alert" color="danger" title={title} action={action} />;
}
