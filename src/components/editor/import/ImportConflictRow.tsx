import { StyleSheet, View } from 'react-native';

import type { ConflictChoice, ImportConflict } from '@domain/import/plan-row';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { SPACING } from '@/constants/theme';

import { FieldComparison } from '../FieldComparison';

interface ImportConflictRowProps {
  conflict: ImportConflict;
  editorName: string | null;
  choice: ConflictChoice | null;
  onChoose(choice: ConflictChoice): void;
}

const ICONS: Record<ImportConflict['kind'], IconName> = {
  edited: 'pencil',
  gone: 'pencil',
  deleted: 'delete',
  located: 'map-marker-question',
};
const strings = IMPORT_STRINGS.conflicts;

export function ImportConflictRow({
  conflict,
  editorName,
  choice,
  onChoose,
}: ImportConflictRowProps) {
  const { kind, mapFields, fileFields, fieldNames } = conflict;
  const title = [mapFields.name, mapFields.assetId].filter(Boolean).join(', ');
  const options = (['keep', 'accept'] as const).map((value) => ({
    value,
    label: strings.choices[kind][value],
  }));
  return (
    <View style={styles.row}>
      <ListRow
        isPadded={false}
        icon={ICONS[kind]}
        tone="accent"
        title={title}
        subtitle={strings.describeConflict(conflict, editorName)}
      />
      {kind === 'edited' && (
        <FieldComparison
          fieldNames={fieldNames}
          versions={[
            { label: strings.onMap, fields: mapFields },
            { label: strings.inFile, fields: fileFields },
          ]}
        />
      )}
      <ChoiceGroup label={title} options={options} value={choice} onChange={onChoose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
