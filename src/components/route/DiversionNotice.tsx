import type { ActiveWalk } from '@domain/navigation/walk';

import { CLOSURE_STRINGS } from '@/constants/strings/closures';

import { WalkNotice } from './WalkNotice';

const strings = CLOSURE_STRINGS.diversion;

export function DiversionNotice({ walk: { diversion, isRerouting } }: { walk: ActiveWalk }) {
  if (!diversion) return null;
  const blockedMessage = isRerouting ? strings.rerouting : strings.blocked;
  return (
    <WalkNotice
      icon="minus-circle"
      color={diversion.isAvoided ? 'accentText' : 'danger'}
      title={CLOSURE_STRINGS.describeTitle(diversion.streetClosure)}
      message={diversion.isAvoided ? strings.avoided : blockedMessage}
    />
  );
}
