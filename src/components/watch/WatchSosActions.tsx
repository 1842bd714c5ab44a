import { StyleSheet } from 'react-native';

import type { Coordinates } from '@domain/geometry/coordinates';
import type { ContactLink, SosSummary } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { useServices } from '@/hooks/use-app-context';

import { CallButton } from './CallButton';
import { OpenInMapsButton } from './OpenInMapsButton';

interface WatchSosActionsProps {
  link: ContactLink;
  sos: SosSummary;
  position: Coordinates | null;
}

/** What a contact can do about an active SOS. A practice offers no emergency call. */
export function WatchSosActions({ link, sos, position }: WatchSosActionsProps) {
  const { emergencyNumber } = useServices().town.config;
  const isNarrowScreen = useIsNarrowScreen();
  const hasMapsLabel = !isNarrowScreen && sos.acknowledgedAt === null;
  return (
    <>
      <ButtonRow>
        {link.ownerPhone && !sos.isDuress && (
          <CallButton name={link.ownerName} phone={link.ownerPhone} />
        )}
        {!sos.isPractice && (
          <CallButton variant="danger" name={emergencyNumber} phone={emergencyNumber} />
        )}
      </ButtonRow>
      <ButtonRow style={styles.secondRow}>
        {position && (
          <OpenInMapsButton position={position} content={hasMapsLabel ? 'label' : 'icon'} />
        )}
        <AcknowledgementControl contactLinkId={link.id} sos={sos} />
      </ButtonRow>
      {!sos.isPractice && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {WATCH_STRINGS.noPolice}
        </Text>
      )}
    </>
  );
}

function AcknowledgementControl({
  contactLinkId,
  sos,
}: {
  contactLinkId: string;
  sos: SosSummary;
}) {
  const { functions } = useServices();
  const { run, isPending } = useAction(() =>
    functions.call('markAlertSeen', { contactLinkId, sosId: sos.sosId, isOnMyWay: true }),
  );
  if (sos.acknowledgedAt !== null)
    return (
      <Notice
        tone="success"
        icon="walk"
        message={WATCH_STRINGS.acknowledged}
        style={styles.notice}
      />
    );
  return <Button icon="walk" label={WATCH_STRINGS.onMyWay} isLoading={isPending} onPress={run} />;
}

const styles = StyleSheet.create({ secondRow: { alignItems: 'center' }, notice: { flex: 1 } });
