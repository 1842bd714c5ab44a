import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';

import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const rules = setUpRulesEnvironment();

beforeEach(() =>
  rules.seedDocuments({
    'users/owner': { ...buildProfile('owner'), pinId: 'pin-1' },
    'sosEvents/sos': { userId: 'owner', state: 'active', duressAt: new Date(), isConcealed: true },
    'contactLinks/link': {
      ownerId: 'owner',
      contactUserId: 'stranger',
      status: 'accepted',
      sos: { isDuress: true, isConcealed: true },
    },
  }),
);

it.each([
  ['sosEvents/sos', { duressAt: null }],
  ['sosEvents/sos', { isConcealed: false }],
  ['contactLinks/link', { 'sos.isDuress': false }],
  ['contactLinks/link', { 'sos.isConcealed': false }],
])('refuses the walker’s write to %s of %j', async (path, change) => {
  await assertFails(updateDoc(doc(rules.getClient('owner'), path), change));
});

it('lets the walker switch the PIN off', async () => {
  await assertSucceeds(updateDoc(doc(rules.getClient('owner'), 'users/owner'), { pinId: null }));
});

it('lets a contact neither read nor change pinId', async () => {
  const reference = doc(rules.getClient('stranger'), 'users/owner');
  await assertFails(getDoc(reference));
  await assertFails(updateDoc(reference, { pinId: null }));
});
