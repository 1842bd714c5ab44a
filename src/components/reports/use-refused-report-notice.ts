import type { NoticeProps } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ERROR_STRINGS } from '@/constants/strings/errors';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { useAppStore } from '@/hooks/use-app-context';

/** Returns the notice for the oldest report that the server refused after its form had closed. */
export function useRefusedReportNotice(): (NoticeProps & { title: string }) | null {
  const { refusals, submit, dismissRefusal } = useAppStore('reports', (state) => state);
  if (!refusals[0]) return null;
  const { report, reason } = refusals[0];
  const { title, describeMessage } = REPORT_STRINGS.refused;
  return {
    tone: 'warning',
    title,
    message: describeMessage(report.kind, ERROR_STRINGS.refusals[reason]),
    action: { label: COMMON_STRINGS.retry, onPress: () => submit(report) },
    onDismiss: () => dismissRefusal(report.id),
  };
}
