import type { FunctionDependencies } from '../dependencies';

export function createSosFunctions(_dependencies: FunctionDependencies) {
  return {};
}
