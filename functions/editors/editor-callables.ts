import type { CallableHandler } from '../common/define-callable';
import { changeEditorRole, readEditors, requireEditor } from './editor-role';

export const listEditors: CallableHandler<'listEditors'> = async ({ firestore }, caller) => {
  requireEditor(caller);
  const editors = (await readEditors(firestore))
    .map(({ id, displayName, email }) => ({ id, displayName, email }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return { editors };
};

export const setEditorRole: CallableHandler<'setEditorRole'> = async (
  dependencies,
  caller,
  request,
) => {
  requireEditor(caller);
  await changeEditorRole(dependencies, { ...request, callerId: caller.user.id });
  return {};
};
