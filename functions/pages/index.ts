import type { FunctionDependencies } from '../dependencies';

export function createPageFunctions(_dependencies: FunctionDependencies) {
  return {};
}
