import type { Coordinates } from '@domain/geometry/coordinates';
import type { ContactLink } from '@domain/schemas/contact';

import { ButtonRow } from '@/components/ui/ButtonRow';

import { CallButton } from './CallButton';
import { OpenInMapsButton } from './OpenInMapsButton';
import { StopFollowingButton } from './StopFollowingButton';

interface WatchActionsProps {
  link: ContactLink;
  position: Coordinates | null;
}

/** What a contact can do while the walker has no active SOS. */
export function WatchActions({ link, position }: WatchActionsProps) {
  return (
    <>
      {(link.ownerPhone || position) && (
        <ButtonRow>
          {link.ownerPhone && <CallButton name={link.ownerName} phone={link.ownerPhone} />}
          {position && <OpenInMapsButton position={position} />}
        </ButtonRow>
      )}
      <StopFollowingButton link={link} />
    </>
  );
}
