import type { LocationFix } from '@domain/schemas/location';
import type { SosStatus } from '@domain/schemas/sos';
import { isPractice } from '@domain/sos/event-transitions';
import type { SosCommand } from '@domain/sos/sos-commands';
import { getElapsedMs } from '@domain/sos/tracked-sos';

import type { Services } from '@/services/create-services';

/** `fix` and the elapsed time are read at each attempt, so a retry carries the current ones. */
export function sendSosCommand(
  { device, functions }: Pick<Services, 'device' | 'functions'>,
  command: SosCommand,
  { fix, deviceId }: { fix: LocationFix | null; deviceId: string | null },
): Promise<SosStatus> {
  const sosId = command.id;
  if (command.kind === 'cancel') return functions.call('cancelSos', { sosId });
  if (command.kind === 'resolve') {
    return functions.call('resolveSos', { sosId, lastTriggerId: command.lastTriggerId });
  }
  return functions.call(command.kind === 'start' ? 'startSos' : 'activateSos', {
    sosId,
    deviceId,
    fix: isPractice(command) ? null : fix,
    trigger: command.trigger,
    elapsedMs: getElapsedMs(command, device.clock.now()),
    practiceContactLinkIds: command.practiceContactLinkIds,
  });
}
