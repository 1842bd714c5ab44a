import type { FunctionDependencies } from '../dependencies';

export function createEditorFunctions(_dependencies: FunctionDependencies) {
  return {};
}
