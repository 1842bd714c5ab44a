import type { SosSummary } from '@domain/schemas/contact';

import type { IconName } from '@/components/ui/Icon';
import { FILLS } from '@/constants/theme';

/** Returns the fill, under white text, and the icon of a walker's SOS. Only a real one is red. */
export function getSosAppearance(sos: SosSummary): { fill: string; icon: IconName } {
  if (sos.isPractice) return { fill: FILLS.cctv, icon: 'school' };
  return sos.state === 'active'
    ? { fill: FILLS.sos, icon: 'bell-ring' }
    : { fill: FILLS.safeSpace, icon: 'shield-check' };
}
