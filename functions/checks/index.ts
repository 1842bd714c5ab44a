import type { FunctionDependencies } from '../dependencies';

export function createCheckFunctions(_dependencies: FunctionDependencies) {
  return {};
}
