import { SectionHeader } from '@/components/ui/SectionHeader';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { usePartnershipDetails } from '@/hooks/partnership/use-partnership-details';

import { PartnershipContacts } from './PartnershipContacts';

/** Renders nothing until the partnership's details are known. */
export function PartnershipSection() {
  const details = usePartnershipDetails();
  if (!details) return null;
  return (
    <>
      <SectionHeader title={PARTNERSHIP_STRINGS.contacts.title} />
      <PartnershipContacts details={details} />
    </>
  );
}
