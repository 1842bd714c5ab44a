import { getSourceId } from '@domain/import/import-history';
import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Picker } from '@/components/ui/Picker';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';

import { FeatureTypeControl } from '../FeatureTypeControl';
import type { ImportPreviewState } from './use-import-preview';

const NEW_LIST = '';
const strings = IMPORT_STRINGS.settings;

interface ImportTypeQuestionProps {
  rowCount: number;
  onChoose(type: FeatureType): void;
}

export function ImportTypeQuestion({ rowCount, onChoose }: ImportTypeQuestionProps) {
  return (
    <>
      <SectionHeader title={strings.typeQuestion} />
      <ListGroup>
        {FEATURE_TYPES.map((type) => (
          <ListRow
            key={type}
            {...FEATURE_APPEARANCE[type]}
            {...strings.types[type]}
            onPress={() => onChoose(type)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {strings.describeRowCount(rowCount)}
      </Text>
    </>
  );
}

export function ImportSettings({ preview }: { preview: ImportPreviewState }) {
  const { type, updatableImports, previousImport } = preview;
  return (
    <>
      {type && (
        <>
          <SectionHeader title={strings.typeTitle} />
          <FeatureTypeControl value={type} onChange={preview.setType} />
        </>
      )}
      {updatableImports.length > 0 && (
        <Picker
          label={strings.source}
          options={[
            { value: NEW_LIST, label: strings.newList },
            ...updatableImports.map((record) => ({
              value: getSourceId(record),
              label: record.fileName,
            })),
          ]}
          value={previousImport ? getSourceId(previousImport) : NEW_LIST}
          onChange={(sourceId) => preview.setSourceId(sourceId === NEW_LIST ? null : sourceId)}
        />
      )}
    </>
  );
}
