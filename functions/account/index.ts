import { defineAccountCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { createProfile } from './create-profile';

export function createAccountFunctions(dependencies: FunctionDependencies) {
  return { createProfile: defineAccountCallable(dependencies, 'createProfile', createProfile) };
}
