import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { emailSchema } from '@domain/schemas/fields';

import { changeEditorRole } from '../functions/editors/editor-role';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run editor:grant -- EMAIL --project PROJECT_ID';

async function grantEditor(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1 || !values.project) throw new Error(USAGE);

  const app = initializeApp({ projectId: values.project });
  await changeEditorRole(
    { auth: getAuth(app), firestore: getFirestore(app) },
    { email, isEditor: true, callerId: null },
  );
  console.log(`${email} is now an editor of ${values.project}.`);
}

runCommand(grantEditor);
