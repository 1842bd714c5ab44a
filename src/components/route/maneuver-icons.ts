import type { Maneuver } from '@domain/schemas/route';

import type { IconName } from '@/components/ui/Icon';

export const ICON_BY_MANEUVER: Record<Maneuver, IconName> = {
  depart: 'arrow-up',
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  sharp_left: 'arrow-u-down-left',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  sharp_right: 'arrow-u-down-right',
  arrive: 'flag-checkered',
};
