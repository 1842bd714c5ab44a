import type { FunctionDependencies } from '../dependencies';

export function createRouteFunctions(_dependencies: FunctionDependencies) {
  return {};
}
