import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { SIZES, SPACING } from '@/constants/theme';
import { usePartnershipDetails } from '@/hooks/partnership/use-partnership-details';

import { PartnershipContacts } from './PartnershipContacts';

const strings = PARTNERSHIP_STRINGS.contacts;

/** Names the partnership in one line, which opens its contact details. */
export function PartnershipByline() {
  const details = usePartnershipDetails();
  const [isOpen, setIsOpen] = useState(false);
  if (!details) return null;
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.byline}>
        <Text variant="strong" color="accentText" style={styles.text}>
          {strings.describeByline(details.name)}
        </Text>
        <Icon name="information-outline" size={18} color="accentText" />
      </Touchable>
      <Dialog isVisible={isOpen} title={strings.title} onClose={() => setIsOpen(false)}>
        <PartnershipContacts details={details} variant="outlined" />
        <Button variant="secondary" label={COMMON_STRINGS.done} onPress={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.md,
  },
  text: { flexShrink: 1 },
});
