import { useNavigation } from '@react-navigation/native';

import { MAX_FEATURE_COUNT } from '@domain/limits';
import type { FeatureType } from '@domain/schemas/feature';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { MAP_STRINGS } from '@/constants/strings/map';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsTownLoaded } from '@/stores/map/features-store';

import { AddFeatureButtons, AddFeatureButtonsSkeleton } from './AddFeatureButtons';
import { SetupSteps } from './SetupSteps';

interface EditorHomeSheetProps {
  onAdd(type: FeatureType): void;
  onHeightChange(height: number): void;
}

const strings = EDITOR_STRINGS.map;

export function EditorHomeSheet({ onAdd, onHeightChange }: EditorHomeSheetProps) {
  const navigation = useNavigation();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { features, boundary, hasFailed, synchronize } = useAppStore('features', (state) => state);
  const isLoaded = useAppStore('features', selectIsTownLoaded);
  const retry = useAction(synchronize);
  const isSetupRequired = isLoaded && (boundary === null || features.length === 0);
  const isFull = features.length >= MAX_FEATURE_COUNT;

  return (
    <Sheet
      title={isSetupRequired ? EDITOR_STRINGS.setup.title : strings.addTitle}
      onHeightChange={onHeightChange}
    >
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {hasFailed && isOnline && (
        <Notice
          tone="warning"
          title={MAP_STRINGS.notices.updateFailedTitle}
          action={{ label: COMMON_STRINGS.retry, onPress: retry.run, isLoading: retry.isPending }}
        />
      )}
      {!isLoaded && !hasFailed && <AddFeatureButtonsSkeleton />}
      {isSetupRequired && <SetupSteps hasBoundary={boundary !== null} />}
      {isFull && <Notice tone="warning" message={strings.limitReached} />}
      {isLoaded && boundary && !isFull && <AddFeatureButtons onAdd={onAdd} />}
      {(!isLoaded || boundary) && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            icon="minus-circle"
            label={CLOSURE_STRINGS.editor.listTitle}
            isDisabled={!isLoaded}
            onPress={() => navigation.navigate('EditorClosures')}
          />
          <Button
            variant="secondary"
            size="compact"
            icon="vector-polygon"
            label={strings.boundary}
            aria-label={strings.editBoundary}
            isDisabled={!isLoaded}
            onPress={() => navigation.navigate('EditorBoundary')}
          />
          <Button
            variant="secondary"
            size="compact"
            icon="upload"
            label={strings.importFile}
            isDisabled={!isLoaded}
            onPress={() => navigation.navigate('EditorImport')}
          />
        </ButtonRow>
      )}
      {isLoaded && !isSetupRequired && (
        <Text variant="caption" color="textSecondary" align="center">
          {strings.describeSummary(features.length)}
        </Text>
      )}
    </Sheet>
  );
}
