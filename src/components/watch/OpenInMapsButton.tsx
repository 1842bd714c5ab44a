import type { Coordinates } from '@domain/geometry/coordinates';
import { buildMapLink } from '@domain/geometry/map-link';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

interface OpenInMapsButtonProps {
  position: Coordinates;
  content?: 'icon' | 'label' | 'both';
}

export function OpenInMapsButton({ position, content = 'both' }: OpenInMapsButtonProps) {
  const { systemLinks } = useServices().device;
  const openLink = useAction(() => systemLinks.openUrl(buildMapLink(position)));
  if (content === 'icon') {
    return (
      <IconButton
        variant="filled"
        icon="directions"
        label={WATCH_STRINGS.openInMaps}
        onPress={openLink.run}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={content === 'both' ? 'directions' : undefined}
      label={WATCH_STRINGS.openInMaps}
      onPress={openLink.run}
    />
  );
}
