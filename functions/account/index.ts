import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import { defineAccountCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { createProfile } from './create-profile';
import { deleteAccount } from './delete-account';
import { createCrashHandler } from './report-crash';

export function createAccountFunctions(dependencies: FunctionDependencies) {
  const handleCrashReport = createCrashHandler(dependencies.clock);
  return {
    createProfile: defineAccountCallable(dependencies, 'createProfile', createProfile),
    deleteAccount: defineAccountCallable(dependencies, 'deleteAccount', deleteAccount, {
      timeoutSeconds: 300,
    }),
    reportCrash: onRequest(
      { region: FUNCTIONS_REGION, invoker: 'public', cors: true, maxInstances: 1 },
      (request, response) => {
        response.sendStatus(handleCrashReport(request));
      },
    ),
  };
}
