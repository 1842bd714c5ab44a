import { createAccountFunctions } from './account';
import { createCheckFunctions } from './checks';
import { createContactFunctions } from './contacts';
import type { FunctionDependencies } from './dependencies';
import { createDueWorkFunctions } from './due-work';
import { createEditorFunctions } from './editors';
import { createLocationFunctions } from './location';
import { createPageFunctions } from './pages';
import { createPartnershipFunctions } from './partnership';
import { createReportFunctions } from './reports';
import { createRouteFunctions } from './routes';
import { createSosFunctions } from './sos';
import { createWalkFunctions } from './walks';
import { createWatchFunctions } from './watch';

/** Returns every Cloud Function by its deployed name. It performs no I/O. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createCheckFunctions(dependencies),
    ...createContactFunctions(dependencies),
    ...createDueWorkFunctions(dependencies),
    ...createEditorFunctions(dependencies),
    ...createLocationFunctions(dependencies),
    ...createPageFunctions(dependencies),
    ...createPartnershipFunctions(dependencies),
    ...createReportFunctions(dependencies),
    ...createRouteFunctions(dependencies),
    ...createSosFunctions(dependencies),
    ...createWalkFunctions(dependencies),
    ...createWatchFunctions(dependencies),
  };
}
