import type { FunctionsClient } from '@/services/functions-client';
import type { CheckCommand } from '@/storage/check/check-storage';

export function sendCheckCommand(functions: FunctionsClient, command: CheckCommand) {
  const checkId = command.id;
  switch (command.action) {
    case 'confirm':
      return functions.call('confirmCheck', { checkId });
    case 'cancel':
      return functions.call('cancelCheck', { checkId });
    case 'extend':
      return functions.call('extendCheck', { checkId, extensionId: command.extensionId });
  }
}
