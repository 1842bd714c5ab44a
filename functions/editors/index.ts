import { RefusalError } from '@domain/refusal';

import { type CallableHandler, type Caller, defineCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { changeEditorRole, readEditors } from './editor-role';

/** The claim outlives a revocation by up to an hour, so the profile must agree with it. */
function requireEditor({ user, token }: Caller): void {
  if (token.role !== 'editor' || user.role !== 'editor') {
    throw new RefusalError('permission_denied', `users/${user.id} is not an editor`);
  }
}

const listEditors: CallableHandler<'listEditors'> = async ({ firestore }, caller) => {
  requireEditor(caller);
  const editors = (await readEditors(firestore))
    .map(({ id, displayName, email }) => ({ id, displayName, email }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return { editors };
};

const setEditorRole: CallableHandler<'setEditorRole'> = async (dependencies, caller, request) => {
  requireEditor(caller);
  await changeEditorRole(dependencies, { ...request, callerId: caller.user.id });
  return {};
};

export function createEditorFunctions(dependencies: FunctionDependencies) {
  return {
    listEditors: defineCallable(dependencies, 'listEditors', listEditors),
    setEditorRole: defineCallable(dependencies, 'setEditorRole', setEditorRole),
  };
}
