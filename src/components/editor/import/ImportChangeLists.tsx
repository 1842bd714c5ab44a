import { useMemo } from 'react';

import { type FieldName, listChangedFields } from '@domain/editor/feature-fields';
import { calculateDistanceM } from '@domain/geometry/coordinates';
import type { ImportPlan } from '@domain/import/plan-import';
import type { FeatureChange } from '@domain/import/plan-row';
import type { FeatureFields } from '@domain/schemas/feature';

import { ListRow } from '@/components/ui/ListRow';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';

import { FeatureRow } from '../FeatureRow';
import { formatField } from '../FieldComparison';
import { PagedRows } from './PagedRows';
import { PositionsMap } from './PositionsMap';

const KINDS = ['added', 'changed', 'removed'] as const;
const strings = IMPORT_STRINGS.preview;

function describeFieldChange(name: FieldName, before: FeatureFields, after: FeatureFields): string {
  if (name === 'position') return strings.describeMove(calculateDistanceM(before, after));
  const label = EDITOR_STRINGS.fields.labels[name];
  return strings.describeFieldChange(label, formatField(name, before), formatField(name, after));
}

function renderChange({ id, kind, before, after }: FeatureChange) {
  const summary =
    before && kind === 'changed'
      ? listChangedFields(before, after)
          .map((name) => describeFieldChange(name, before, after))
          .join('\n')
      : undefined;
  return <FeatureRow key={id} feature={after} summary={summary} />;
}

export function ImportChangeLists({ plan: { changes, rejectedRows } }: { plan: ImportPlan }) {
  const additions = useMemo(
    () => changes.flatMap(({ id, kind, after }) => (kind === 'added' ? { ...after, id } : [])),
    [changes],
  );
  return (
    <>
      <PagedRows
        title={strings.rejectedTitle}
        items={rejectedRows}
        renderItem={({ label, reason }) => (
          <ListRow key={label} icon="alert-circle" tone="danger" title={label} subtitle={reason} />
        )}
      />
      {KINDS.map((kind) => (
        <PagedRows
          key={kind}
          title={strings.listTitles[kind]}
          header={
            kind === 'added' && <PositionsMap label={strings.mapLabel} features={additions} />
          }
          items={changes.filter((change) => change.kind === kind)}
          renderItem={renderChange}
        />
      ))}
    </>
  );
}
