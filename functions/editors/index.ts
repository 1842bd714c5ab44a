import { type CallableHandler, defineCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { changeEditorRole, readEditors, requireEditor } from './editor-role';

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
