import { defineCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { claimLocationDevice } from './location-device';

export function createLocationFunctions(dependencies: FunctionDependencies) {
  return {
    claimLocationDevice: defineCallable(dependencies, 'claimLocationDevice', claimLocationDevice),
  };
}
