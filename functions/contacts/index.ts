import type { FunctionDependencies } from '../dependencies';

export function createContactFunctions(_dependencies: FunctionDependencies) {
  return {};
}
