import { useMemo } from 'react';

import { type ConflictChoices, getChoice } from '@domain/import/plan-import';
import type { ConflictChoice, ImportConflict } from '@domain/import/plan-row';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useEditorNames } from '@/hooks/editor/use-editor-names';

import { ImportConflictRow } from './ImportConflictRow';
import { PagedRows } from './PagedRows';
import { PositionsMap } from './PositionsMap';

interface ImportConflictsProps {
  conflicts: readonly ImportConflict[];
  choices: ConflictChoices;
  onChoose(choices: ConflictChoices): void;
}

const MIN_BULK_CHOICE_COUNT = 3;
const strings = IMPORT_STRINGS.conflicts;

export function ImportConflicts({ conflicts, choices, onChoose }: ImportConflictsProps) {
  const getEditorName = useEditorNames();
  const required = conflicts.filter(({ defaultChoice }) => defaultChoice === null);
  const locatedFeatures = useMemo(
    () => conflicts.flatMap(({ id, lookUp, fileFields }) => (lookUp ? { ...fileFields, id } : [])),
    [conflicts],
  );

  function renderBulkChoice(
    group: readonly ImportConflict[],
    labels: Record<ConflictChoice, string>,
  ) {
    if (group.length < MIN_BULK_CHOICE_COUNT) return null;
    const options = (['keep', 'accept'] as const).map((value) => ({ value, label: labels[value] }));
    const sharedChoice = options.find(({ value }) =>
      group.every(({ id }) => choices[id] === value),
    );
    return (
      <ChoiceGroup
        label={strings.bulkLabel}
        options={options}
        value={sharedChoice?.value ?? null}
        onChange={(choice) => onChoose(Object.fromEntries(group.map(({ id }) => [id, choice])))}
      />
    );
  }

  const renderConflict = (conflict: ImportConflict) => (
    <ImportConflictRow
      key={conflict.id}
      conflict={conflict}
      editorName={conflict.editorId === null ? null : getEditorName(conflict.editorId)}
      choice={getChoice(conflict, choices)}
      onChoose={(choice) => onChoose({ [conflict.id]: choice })}
    />
  );

  const edited = required.filter(({ kind }) => kind !== 'located');
  const located = required.filter(({ kind }) => kind === 'located');
  return (
    <>
      <PagedRows
        title={strings.title}
        header={renderBulkChoice(edited, strings.bulkChoices)}
        items={edited}
        renderItem={renderConflict}
      />
      <PagedRows
        title={strings.locatedTitle}
        header={
          <>
            <PositionsMap label={strings.locatedMapLabel} features={locatedFeatures} />
            {renderBulkChoice(located, strings.bulkLocatedChoices)}
          </>
        }
        items={located}
        renderItem={renderConflict}
      />
      <PagedRows
        title={strings.deletedTitle}
        items={conflicts.filter(({ defaultChoice }) => defaultChoice !== null)}
        renderItem={renderConflict}
      />
    </>
  );
}
