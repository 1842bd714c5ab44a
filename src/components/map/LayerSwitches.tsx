import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAP_STRINGS } from '@/constants/strings/map';

interface LayerSwitchesProps {
  visibleTypes: readonly FeatureType[];
  onChange(type: FeatureType, isVisible: boolean): void;
  onClose(): void;
}

/** The Map's layers, which double as its legend. */
export function LayerSwitches({ visibleTypes, onChange, onClose }: LayerSwitchesProps) {
  return (
    <>
      <ListRow
        isPadded={false}
        title={MAP_STRINGS.layersLabel}
        trailing={
          <IconButton
            variant="filled"
            icon="close"
            label={COMMON_STRINGS.close}
            onPress={onClose}
          />
        }
      />
      {FEATURE_TYPES.map((type) => (
        <ListRow
          key={type}
          {...FEATURE_APPEARANCE[type]}
          isPadded={false}
          title={MAP_STRINGS.layerNames[type]}
          subtitle={MAP_STRINGS.layerDescriptions[type]}
          trailing={
            <Switch
              label={MAP_STRINGS.layerNames[type]}
              value={visibleTypes.includes(type)}
              onChange={(isVisible) => onChange(type, isVisible)}
            />
          }
        />
      ))}
    </>
  );
}
