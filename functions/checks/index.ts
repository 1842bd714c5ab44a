import { defineAccountCallable, defineCallable } from '../common/define-callable';
import { EMAIL_OPTIONS, TIME_CRITICAL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import {
  cancelCheck,
  confirmCheck,
  extendCheck,
  getServerTime,
  moveCheckDeadline,
  startCheck,
} from './check-callables';

/** Any call on an overdue check expires it, so each of them can send e-mail. */
export function createCheckFunctions(dependencies: FunctionDependencies) {
  return {
    startCheck: defineCallable(dependencies, 'startCheck', startCheck, EMAIL_OPTIONS),
    confirmCheck: defineCallable(dependencies, 'confirmCheck', confirmCheck, TIME_CRITICAL_OPTIONS),
    cancelCheck: defineCallable(dependencies, 'cancelCheck', cancelCheck, TIME_CRITICAL_OPTIONS),
    extendCheck: defineCallable(dependencies, 'extendCheck', extendCheck, TIME_CRITICAL_OPTIONS),
    // It needs no warm instance: the move that brings a deadline forward starts one for the answer.
    moveCheckDeadline: defineCallable(
      dependencies,
      'moveCheckDeadline',
      moveCheckDeadline,
      EMAIL_OPTIONS,
    ),
    getServerTime: defineAccountCallable(dependencies, 'getServerTime', getServerTime),
  };
}
