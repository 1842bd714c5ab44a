import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { canHaveHours } from '@domain/editor/feature-fields';
import { isNameRequired } from '@domain/editor/feature-form';
import { FEATURE_RADIUS_M } from '@domain/routing/scoring';

import { FormTextField } from '@/components/ui/FormTextField';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { FeatureForm } from '@/hooks/editor/use-feature-form';
import { formatExceptions, formatWeekHours } from '@/utils/format-week-hours';

import { FeatureTypeControl } from '../FeatureTypeControl';
import { FeatureDetailFields } from './FeatureDetailFields';
import { FeatureFormFooter } from './FeatureFormFooter';

interface FeatureFormSheetProps {
  form: FeatureForm;
  onEditHours(): void;
  onEditExceptions(): void;
  onPositionEntered(): void;
  /** Called after a successful save or deletion. */
  onFinished(): void;
  onHeightChange(height: number): void;
}

const strings = EDITOR_STRINGS.feature;

export function FeatureFormSheet({
  form,
  onEditHours,
  onEditExceptions,
  onPositionEntered,
  onFinished,
  onHeightChange,
}: FeatureFormSheetProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { type, active, openingHours, hoursExceptions } = form.values;
  const showsDetails = isExpanded || form.hasDetailError;

  return (
    <Sheet
      title={form.isNew ? strings.describeAddTitle(type) : strings.describeEditTitle(type)}
      titleAccessory={
        <Text variant="caption" color="textSecondary">
          {strings.moveHint}
        </Text>
      }
      maxHeightRatio={showsDetails ? 0.8 : 0.62}
      footer={<FeatureFormFooter form={form} onFinished={onFinished} />}
      onHeightChange={onHeightChange}
    >
      <FeatureTypeControl value={type} onChange={form.setType} />
      <FormTextField
        control={form.control}
        name="name"
        label={strings.name}
        isLabelHidden
        placeholder={isNameRequired(type) ? strings.name : strings.optionalName}
        autoCapitalize="words"
      />
      <ListGroup variant="outlined">
        {canHaveHours(type) && (
          <FormRow
            icon="clock-outline"
            title={strings.describeHoursTitle(type)}
            subtitle={
              openingHours ? formatWeekHours(openingHours) : strings.describeMissingHours(type)
            }
            onPress={onEditHours}
          />
        )}
        {canHaveHours(type) && openingHours && (
          <FormRow
            icon="calendar-star"
            title={EDITOR_STRINGS.exceptions.title}
            subtitle={formatExceptions(hoursExceptions) || EDITOR_STRINGS.exceptions.none}
            onPress={onEditExceptions}
          />
        )}
        <FormRow
          icon={active ? 'eye-outline' : 'eye-off-outline'}
          title={strings.active}
          subtitle={active ? strings.describeActive(FEATURE_RADIUS_M[type]) : strings.activeOff}
          trailing={<Switch label={strings.active} value={active} onChange={form.setActive} />}
        />
        {!showsDetails && (
          <FormRow
            icon="text-box-outline"
            title={strings.details}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {showsDetails && (
        <FeatureDetailFields
          control={form.control}
          onFocus={() => setIsExpanded(true)}
          onPositionEntered={onPositionEntered}
        />
      )}
    </Sheet>
  );
}

function FormRow({ icon, ...props }: ListRowProps & { icon: IconName }) {
  return (
    <ListRow
      {...props}
      isPadded={false}
      leading={<Icon name={icon} size={20} color="textSecondary" />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 6 } });
