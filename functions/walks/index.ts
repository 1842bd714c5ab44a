import { defineCallable } from '../common/define-callable';
import { EMAIL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { createWalkLink, updateFollowedWalk } from './walk-callables';

export function createWalkFunctions(dependencies: FunctionDependencies) {
  return {
    createWalkLink: defineCallable(dependencies, 'createWalkLink', createWalkLink),
    updateFollowedWalk: defineCallable(
      dependencies,
      'updateFollowedWalk',
      updateFollowedWalk,
      EMAIL_OPTIONS,
    ),
  };
}
