import type { ClosureField } from '@domain/editor/closure-edit';
import { formatDistance } from '@domain/format-distance';
import { calculateLineLengthM, decodePolyline } from '@domain/geometry/polyline';
import type { StreetClosure } from '@domain/schemas/street-closure';
import { formatTimeWithDate } from '@domain/town/town-time';

import { ListRow } from '@/components/ui/ListRow';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { ClosureForm } from '@/hooks/editor/use-closure-form';
import { useServices } from '@/hooks/use-app-context';

import { ConflictDialog } from '../ConflictDialog';

const strings = CLOSURE_STRINGS.editor.conflict;

export function ClosureConflictDialog({ form }: { form: ClosureForm }) {
  const { serverClock, town } = useServices();
  if (!form.conflict) return null;
  const { current, editorId, fields, versions } = form.conflict;

  function formatField(field: ClosureField, closure: StreetClosure): string {
    if (field === 'reason') return closure.reason;
    if (field === 'expiresAt')
      return formatTimeWithDate(closure.expiresAt, serverClock.now(), town.config.timeZone);
    const lengthM = calculateLineLengthM(decodePolyline(closure.polyline));
    return `${CLOSURE_STRINGS.describeStretch(closure)}, ${formatDistance(lengthM)}`;
  }

  return (
    <ConflictDialog
      editorId={editorId}
      describeMessage={current ? EDITOR_STRINGS.conflict.describeFeature : () => strings.reopened}
      onKeepTheirs={() => form.resolveConflict('theirs')}
      onSaveMine={() => form.resolveConflict('mine')}
      onClose={form.dismissConflict}
    >
      {current &&
        fields.map((field) => (
          <ListRow
            key={field}
            isPadded={false}
            title={strings.labels[field]}
            subtitle={EDITOR_STRINGS.conflict.describeVersions(
              formatField(field, current),
              formatField(field, versions.mine),
            )}
          />
        ))}
    </ConflictDialog>
  );
}
