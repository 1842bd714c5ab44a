import { RefusalError } from '@domain/refusal';
import { findNearestStreetName } from '@domain/streets/street-graph';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { REPORT_STRINGS as strings } from '@/constants/strings/reports';
import { MAX_CONTROL_TEXT_SCALE } from '@/constants/theme';
import { useStreetGraph } from '@/hooks/map/use-street-graph';
import type { ReportForm } from '@/hooks/reports/use-report-form';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatError } from '@/utils/format-error';

import { ReportKindTiles } from './ReportKindTiles';

interface ReportSheetProps {
  form: ReportForm;
  onHeightChange(height: number): void;
}

function NoHelpText() {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
    >
      {strings.describeNoHelp(useServices().town.config.emergencyNumber)}
    </Text>
  );
}

export function ReportFormSheet({ form, onHeightChange }: ReportSheetProps) {
  const { control, kind, position, feature, status } = form;
  const graph = useStreetGraph();
  const streetName = graph && findNearestStreetName(graph, position.field.value);
  const footer = (
    <>
      {status instanceof RefusalError && (
        <Notice tone="danger" title={strings.notSent} message={formatError(status)} />
      )}
      <FieldMessage error={(kind.fieldState.error ?? position.fieldState.error)?.message} />
      <NoHelpText />
      <Button icon="send" label={strings.send} onPress={() => form.submit()} />
    </>
  );
  return (
    <Sheet
      title={strings.title}
      maxHeightRatio={0.72}
      footer={footer}
      onHeightChange={onHeightChange}
    >
      <Text variant="caption" color="textSecondary">
        {strings.describePlace(feature?.name ?? streetName)}
      </Text>
      <ReportKindTiles value={kind.field.value} onChange={kind.field.onChange} />
      <FormTextField
        control={control}
        name="note"
        label={strings.note}
        isLabelHidden
        placeholder={strings.notePlaceholder}
      />
    </Sheet>
  );
}

export function ReportStatusSheet({ form, onHeightChange }: ReportSheetProps) {
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isSent = form.status === 'sent';
  const unsentTexts = isOnline ? strings.sending : strings.queued;
  const texts = isSent ? strings.sent : unsentTexts;
  useAnnouncement(texts.title);
  return (
    <Sheet
      footer={<Button label={COMMON_STRINGS.done} onPress={form.guard.leave} />}
      onHeightChange={onHeightChange}
    >
      <ListRow
        {...texts}
        isPadded={false}
        icon={isSent ? 'check' : 'cloud-upload-outline'}
        tone={isSent ? 'success' : 'accent'}
      />
      <NoHelpText />
    </Sheet>
  );
}
