import { defineCallable } from '../common/define-callable';
import { EMAIL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { createLiveLinks, getSosDetails, sendTestAlert } from './watch-callables';

export function createWatchFunctions(dependencies: FunctionDependencies) {
  return {
    createLiveLinks: defineCallable(dependencies, 'createLiveLinks', createLiveLinks),
    getSosDetails: defineCallable(dependencies, 'getSosDetails', getSosDetails),
    sendTestAlert: defineCallable(dependencies, 'sendTestAlert', sendTestAlert, EMAIL_OPTIONS),
  };
}
