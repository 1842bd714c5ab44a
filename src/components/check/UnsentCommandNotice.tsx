import { hasNoReachableContact } from '@domain/contacts/recipients';
import type { SecurityCheck } from '@domain/schemas/check';

import { Notice } from '@/components/ui/Notice';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useAppStore } from '@/hooks/use-app-context';
import { getPhones } from '@/services/sos/sos-text';
import { selectDisplayName, selectIsExpired } from '@/stores/account/session-selectors';
import { formatContactNames } from '@/utils/format-names';

const strings = CHECK_STRINGS.unsent;

export function UnsentCommandNotice({ check }: { check: SecurityCheck }) {
  const action = useAppStore('check', (state) =>
    state.isCommandUnsent ? state.pendingAction : null,
  );
  const isOverdue = useAppStore('check', (state) => state.phase === 'overdue');
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const walkerName = useAppStore('session', selectDisplayName);
  const isSessionExpired = useAppStore('session', selectIsExpired);
  const earliestDueAt = useAppStore('check', (state) => state.earliestDueAt ?? check.dueAt);
  const dueTime = useDueTime()(earliestDueAt);
  const { composeText } = useMessaging();
  if (!action) return null;

  function describeRisk() {
    if (earliestDueAt < check.dueAt) return strings.describePossibleRisk(dueTime);
    if (isOverdue) return strings.describeMissedTime(dueTime);
    return hasNoReachableContact(contacts)
      ? strings.describeRiskWithoutContacts(dueTime)
      : strings.describeRisk(dueTime);
  }

  const messageStrings = isSessionExpired ? strings.signedOut : strings;
  const textableContacts = contacts?.filter(({ phone }) => phone) ?? [];
  const textAction = {
    label: strings.describeTextButton(formatContactNames(textableContacts)),
    onPress: () =>
      composeText(getPhones(textableContacts), messageStrings.composeText(walkerName, dueTime)),
  };
  return (
    <Notice
      tone="danger"
      icon={isSessionExpired ? 'account-lock' : 'cloud-off-outline'}
      title={messageStrings.titles[action]}
      message={describeRisk()}
      action={textableContacts.length > 0 ? textAction : undefined}
    />
  );
}
