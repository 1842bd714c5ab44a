import { markAlertSeen } from '../alerts/mark-delivery-seen';
import { defineCallable } from '../common/define-callable';
import { TIME_CRITICAL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { reportDuress } from './report-duress';
import { activateSos, cancelSos, resolveSos, startSos } from './sos-callables';

export function createSosFunctions(dependencies: FunctionDependencies) {
  return {
    startSos: defineCallable(dependencies, 'startSos', startSos, TIME_CRITICAL_OPTIONS),
    activateSos: defineCallable(dependencies, 'activateSos', activateSos, TIME_CRITICAL_OPTIONS),
    cancelSos: defineCallable(dependencies, 'cancelSos', cancelSos, TIME_CRITICAL_OPTIONS),
    resolveSos: defineCallable(dependencies, 'resolveSos', resolveSos, TIME_CRITICAL_OPTIONS),
    reportDuress: defineCallable(dependencies, 'reportDuress', reportDuress, TIME_CRITICAL_OPTIONS),
    markAlertSeen: defineCallable(dependencies, 'markAlertSeen', markAlertSeen),
  };
}
