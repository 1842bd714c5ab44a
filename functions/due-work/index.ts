import type { FunctionDependencies } from '../dependencies';

export function createDueWorkFunctions(_dependencies: FunctionDependencies) {
  return {};
}
