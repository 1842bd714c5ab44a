import type { LocationFix } from '@domain/schemas/location';
import type { SosStatus } from '@domain/schemas/sos';
import { isPractice } from '@domain/sos/event-transitions';
import type { SosCommand } from '@domain/sos/sos-commands';
import { getElapsedMs } from '@domain/sos/tracked-sos';

import { COMMAND_TIMEOUT_MS } from '@/services/command-queue';
import type { Services } from '@/services/create-services';

/** `fix` and the elapsed time are read at each attempt, so a retry carries the current ones. */
export function sendSosCommand(
  { device, functions }: Pick<Services, 'device' | 'functions'>,
  command: SosCommand,
  { fix, deviceId }: { fix: LocationFix | null; deviceId: string | null },
  signal: AbortSignal,
): Promise<SosStatus> {
  if (command.kind === 'duress') {
    const request = { duressId: command.id, ending: command.ending, deviceId, fix };
    return functions.call('reportDuress', request, COMMAND_TIMEOUT_MS, signal);
  }
  const sosId = command.id;
  if (command.kind === 'cancel')
    return functions.call('cancelSos', { sosId }, COMMAND_TIMEOUT_MS, signal);
  if (command.kind === 'resolve') {
    const { lastTriggerId } = command;
    return functions.call('resolveSos', { sosId, lastTriggerId }, COMMAND_TIMEOUT_MS, signal);
  }
  const request = {
    sosId,
    deviceId,
    fix: isPractice(command) ? null : fix,
    trigger: command.trigger,
    elapsedMs: getElapsedMs(command, device.clock.now()),
    practiceContactLinkIds: command.practiceContactLinkIds,
  };
  return functions.call(
    command.kind === 'start' ? 'startSos' : 'activateSos',
    request,
    COMMAND_TIMEOUT_MS,
    signal,
  );
}
