import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  countColumnValues,
  listFilterColumns,
  parseExcludedWords,
  type ValueCount,
} from '@domain/import/filter-rows';
import { formatCount } from '@domain/import/import-messages';
import type { ImportTable } from '@domain/import/import-table';
import { MAX_NOTE_LENGTH } from '@domain/limits';
import type { RowFilter } from '@domain/schemas/editor';

import { Icon } from '@/components/ui/Icon';
import { Picker } from '@/components/ui/Picker';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { SIZES, SPACING } from '@/constants/theme';

import { toggleItem } from '@/utils/toggle-item';
import { PagedRows } from './PagedRows';

interface RowFilterFieldsProps {
  table: ImportTable;
  filter: RowFilter;
  onChange(filter: RowFilter): void;
}

type Condition = RowFilter['conditions'][number];

const NO_COLUMN = '';
const INITIAL_VALUE_COUNT = 4;
const strings = IMPORT_STRINGS.filter;

export function RowFilterFields({ table, filter, onChange }: RowFilterFieldsProps) {
  const [typedWords, setTypedWords] = useState<string | null>(null);
  const { conditions, excludedWords } = filter;
  const selectedColumn = conditions[0]?.column ?? NO_COLUMN;
  const filterColumns = useMemo(() => listFilterColumns(table), [table]);
  const columns = [...new Set([...filterColumns, selectedColumn])].filter(Boolean);

  function selectColumn(column: string) {
    const [mostFrequent] = column === NO_COLUMN ? [] : countColumnValues(table, column);
    onChange({
      ...filter,
      conditions: mostFrequent ? [{ column, values: [mostFrequent.value] }] : [],
    });
  }

  function replaceCondition(changed: Condition) {
    const replaceIfChanged = (other: Condition) =>
      other.column === changed.column ? changed : other;
    onChange({ ...filter, conditions: conditions.map(replaceIfChanged) });
  }

  return (
    <>
      <SectionHeader title={strings.title} />
      {columns.length > 0 && (
        <Picker
          label={strings.title}
          isLabelHidden
          options={[
            { value: NO_COLUMN, label: strings.describeEveryRow(table.rows.length) },
            ...columns.map((value) => ({ value, label: strings.describeColumn(value) })),
          ]}
          value={selectedColumn}
          onChange={selectColumn}
        />
      )}
      {conditions.map((condition) => (
        <ConditionValues
          key={condition.column}
          table={table}
          condition={condition}
          onChange={replaceCondition}
        />
      ))}
      <TextField
        label={strings.excludedWords}
        placeholder={strings.excludedWordsExample}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        value={typedWords ?? excludedWords.join(', ')}
        onChangeText={(text) => {
          setTypedWords(text);
          onChange({ ...filter, excludedWords: parseExcludedWords(text) });
        }}
      />
    </>
  );
}

interface ConditionValuesProps {
  table: ImportTable;
  condition: Condition;
  onChange(condition: Condition): void;
}

function ConditionValues({ table, condition: { column, values }, onChange }: ConditionValuesProps) {
  // Values that an earlier import selected come first, so that none of them is truncated from the
  // list.
  const [valueCounts] = useState(() => {
    const counts = countColumnValues(table, column);
    const isSelected = ({ value }: ValueCount) => values.includes(value);
    return [...counts.filter(isSelected), ...counts.filter((count) => !isSelected(count))];
  });

  function renderValue({ value, rowCount }: ValueCount) {
    const isChecked = values.includes(value);
    return (
      <Touchable
        key={value}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange({ column, values: toggleItem(values, value) })}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'success' : 'textSecondary'}
        />
        <Text variant="label" style={styles.value}>
          {value || strings.emptyValue}
        </Text>
        <Text color="textSecondary" isTabular>
          {formatCount(rowCount)}
        </Text>
      </Touchable>
    );
  }

  return (
    <PagedRows
      initialCount={Math.max(INITIAL_VALUE_COUNT, values.length)}
      items={valueCounts}
      renderItem={renderValue}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.roundButton,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1 },
});
