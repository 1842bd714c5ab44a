import { useMemo } from 'react';

import { countColumnValues, listFilterColumns, type RowFilter } from '@domain/import/filter-rows';
import type { ImportTable } from '@domain/import/import-table';

import { Picker } from '@/components/ui/Picker';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';

interface RowFilterFieldsProps {
  table: ImportTable;
  filter: RowFilter | null;
  onChange(filter: RowFilter | null): void;
}

const NO_COLUMN = '';
const strings = IMPORT_STRINGS.preview;

export function RowFilterFields({ table, filter, onChange }: RowFilterFieldsProps) {
  const columns = useMemo(() => listFilterColumns(table), [table]);
  const column = filter?.column ?? NO_COLUMN;
  const valueCounts = useMemo(
    () => (column ? countColumnValues(table, column) : []),
    [column, table],
  );
  if (columns.length === 0) return null;

  function selectColumn(nextColumn: string) {
    const [mostFrequent] = nextColumn ? countColumnValues(table, nextColumn) : [];
    onChange(mostFrequent ? { column: nextColumn, value: mostFrequent.value } : null);
  }

  return (
    <>
      <Picker
        label={strings.filterColumn}
        options={[
          { value: NO_COLUMN, label: strings.describeEveryRow(table.rows.length) },
          ...columns.map((value) => ({ value, label: strings.describeColumn(value) })),
        ]}
        value={column}
        onChange={selectColumn}
      />
      {filter && (
        <Picker
          label={strings.filterValue}
          options={valueCounts.map(({ value, rowCount }) => ({
            value,
            label: strings.describeValueOption(value, rowCount),
          }))}
          value={filter.value}
          onChange={(value) => onChange({ column, value })}
        />
      )}
    </>
  );
}
