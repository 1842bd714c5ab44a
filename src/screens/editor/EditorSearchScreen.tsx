import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { createFeatureSearch, FULL_FILTER } from '@domain/editor/feature-search';
import { MAX_SEARCH_LENGTH } from '@domain/limits';

import { FeatureRow } from '@/components/editor/FeatureRow';
import { FeaturesLoadingState } from '@/components/map/FeaturesLoadingState';
import { LayerChips } from '@/components/map/LayerChips';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = EDITOR_STRINGS.search;

export function EditorSearchScreen({ navigation }: StackScreenProps<'EditorSearch'>) {
  const features = useAppStore('features', (state) => state.features);
  const isLoaded = useAppStore('features', (state) => state.isLoaded);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(FULL_FILTER);
  const query = useDeferredValue(text);
  const searchFeatures = useMemo(() => createFeatureSearch(features), [features]);
  const results = useMemo(() => searchFeatures(query, filter), [filter, query, searchFeatures]);
  const emptyText = features.length > 0 ? strings.noMatch : strings.noFeatures;

  return (
    <Screen
      isScrollable={false}
      header={
        <Stack direction="row" gap={SPACING.sm}>
          <BackButton />
          <TextField
            label={EDITOR_STRINGS.map.search}
            isLabelHidden
            shape="pill"
            icon="magnify"
            placeholder={strings.placeholder}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
        </Stack>
      }
    >
      <LayerChips hasInactiveChip filter={filter} onChange={setFilter} />
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      <FlatList
        data={results}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.fullWidth}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          results.length > 0 ? (
            <SectionHeader title={strings.describeResultCount(results.length)} />
          ) : null
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState icon="magnify" {...emptyText} />
          ) : (
            <FeaturesLoadingState errorMessage={strings.loadFailed} />
          )
        }
        renderItem={({ item: { id, ...fields } }) => (
          <Card isPadded={false}>
            <FeatureRow
              feature={fields}
              onPress={() => navigation.navigate('EditorFeature', { featureId: id, fields })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  list: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
