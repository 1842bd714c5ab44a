import { Notice, type NoticeProps } from '@/components/ui/Notice';
import type { WatchedWalk } from '@/hooks/watch/use-watched-walk';

const APPEARANCE_BY_STATE: Partial<Record<WatchedWalk['state'], NoticeProps>> = {
  arrived: { tone: 'success', icon: 'flag-checkered' },
  ended: { icon: 'eye-off-outline' },
  stopped: { icon: 'eye-off-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
};

/** Says how a followed walk ended. It renders nothing while the walk is active. */
export function WalkEndNotice({ walk }: { walk: WatchedWalk }) {
  const appearance = APPEARANCE_BY_STATE[walk.state];
  return appearance && <Notice {...appearance} title={walk.title} message={walk.detail} />;
}
