import type { Coordinates } from '@domain/geometry/coordinates';
import { buildMapLink } from '@domain/geometry/map-link';
import { hasRealActiveSos } from '@domain/location/watch-status';
import type { ContactLink, SosSummary } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-app-context';
import { useMessaging } from '@/hooks/use-messaging';

import { StopFollowingButton } from './StopFollowingButton';

export function WatchActions({
  link,
  position,
}: {
  link: ContactLink;
  position: Coordinates | null;
}) {
  const { device, town } = useServices();
  const { callPhone } = useMessaging();
  const mapsLink = useAction((coordinates: Coordinates) =>
    device.systemLinks.openUrl(buildMapLink(coordinates)),
  );
  const { ownerName, ownerPhone, sos } = link;
  const { emergencyNumber } = town.config;
  const isEmergency = hasRealActiveSos(link);

  return (
    <>
      {(ownerPhone || isEmergency || position) && (
        <ButtonRow>
          {ownerPhone && (
            <Button
              variant="secondary"
              icon="phone"
              label={WATCH_STRINGS.describeCall(ownerName)}
              onPress={() => callPhone(ownerPhone)}
            />
          )}
          {isEmergency && (
            <Button
              variant="danger"
              icon="phone"
              label={WATCH_STRINGS.describeCall(emergencyNumber)}
              onPress={() => callPhone(emergencyNumber)}
            />
          )}
          {position && (
            <Button
              variant="secondary"
              icon="directions"
              label={WATCH_STRINGS.openInMaps}
              onPress={() => mapsLink.run(position)}
            />
          )}
        </ButtonRow>
      )}
      {sos?.state === 'active' ? (
        <Acknowledgement contactLinkId={link.id} sos={sos} />
      ) : (
        <StopFollowingButton link={link} />
      )}
      {isEmergency && (
        <Text variant="caption" color="textSecondary" align="center">
          {WATCH_STRINGS.noPolice}
        </Text>
      )}
    </>
  );
}

function Acknowledgement({ contactLinkId, sos }: { contactLinkId: string; sos: SosSummary }) {
  const { functions } = useServices();
  const { run, isPending } = useAction(() =>
    functions.call('markAlertSeen', { contactLinkId, sosId: sos.sosId, isOnMyWay: true }),
  );
  if (sos.acknowledgedAt !== null)
    return <Notice tone="success" icon="walk" message={WATCH_STRINGS.acknowledged} />;
  return <Button icon="walk" label={WATCH_STRINGS.onMyWay} isLoading={isPending} onPress={run} />;
}
