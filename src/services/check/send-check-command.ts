import type { CheckCommand } from '@domain/check/phone-check';

import { COMMAND_TIMEOUT_MS } from '@/services/command-queue';
import type { FunctionsClient } from '@/services/functions-client';

export function sendCheckCommand(
  functions: FunctionsClient,
  command: CheckCommand,
  signal: AbortSignal,
) {
  const checkId = command.id;
  switch (command.action) {
    case 'confirm':
      return functions.call('confirmCheck', { checkId }, COMMAND_TIMEOUT_MS, signal);
    case 'cancel':
      return functions.call('cancelCheck', { checkId }, COMMAND_TIMEOUT_MS, signal);
    case 'move':
      return functions.call(
        'moveCheckDeadline',
        { checkId: command.checkId, move: command.move },
        COMMAND_TIMEOUT_MS,
        signal,
      );
    case 'extend':
      return functions.call(
        'extendCheck',
        { checkId, extensionId: command.extensionId },
        COMMAND_TIMEOUT_MS,
        signal,
      );
  }
}
