import type { Coordinates } from '@domain/geometry/coordinates';
import { buildMapLink } from '@domain/geometry/map-link';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

interface OpenInMapsButtonProps extends Pick<ButtonProps, 'size'> {
  position: Coordinates;
}

export function OpenInMapsButton({ position, size }: OpenInMapsButtonProps) {
  const { systemLinks } = useServices().device;
  const openLink = useAction(() => systemLinks.openUrl(buildMapLink(position)));
  return (
    <Button
      variant="secondary"
      size={size}
      icon="directions"
      label={WATCH_STRINGS.openInMaps}
      onPress={openLink.run}
    />
  );
}
