import type { Coordinates } from '@domain/geometry/coordinates';
import { buildMapLink } from '@domain/geometry/map-link';

import { Button } from '@/components/ui/Button';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

interface OpenInMapsButtonProps {
  position: Coordinates;
  hasIcon?: boolean;
}

export function OpenInMapsButton({ position, hasIcon = true }: OpenInMapsButtonProps) {
  const { systemLinks } = useServices().device;
  const openLink = useAction(() => systemLinks.openUrl(buildMapLink(position)));
  return (
    <Button
      variant="secondary"
      icon={hasIcon ? 'directions' : undefined}
      label={WATCH_STRINGS.openInMaps}
      onPress={openLink.run}
    />
  );
}
