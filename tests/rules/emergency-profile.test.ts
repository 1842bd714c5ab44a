import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';

import { createEmergencyProfileInputSchema } from '@domain/schemas/emergency-profile';

import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const rules = setUpRulesEnvironment();
const CURRENT_YEAR = new Date().getFullYear();
const BLANK_PROFILE = { fullName: null, birthYear: null, description: null, medicalNote: null };

const saveProfile = (fields: object, userId = 'owner') =>
  setDoc(doc(rules.getClient(userId), 'emergencyProfiles', userId), {
    ...BLANK_PROFILE,
    ...fields,
  });

beforeAll(() => rules.seedDocuments({ 'users/owner': buildProfile('owner') }));

it.each([
  ['blank', { fullName: ' ', birthYear: '', description: '', medicalNote: '' }],
  [
    'longest',
    {
      fullName: 'é'.repeat(80),
      birthYear: String(CURRENT_YEAR - 1),
      description: '🧥'.repeat(100),
      medicalNote: 'x'.repeat(200),
    },
  ],
])('accepts the form’s %s values', async (_description, input) => {
  await assertSucceeds(saveProfile(createEmergencyProfileInputSchema(CURRENT_YEAR).parse(input)));
});

it.each([
  ['a name over 80 characters', { fullName: 'x'.repeat(81) }],
  ['a year before 1900', { birthYear: 1899 }],
  ['a year in the future', { birthYear: CURRENT_YEAR + 2 }],
  ['a fractional year', { birthYear: 1998.5 }],
  ['a year as text', { birthYear: '1998' }],
  ['a description over 200 characters', { description: 'x'.repeat(201) }],
  ['a medical note over 200 characters', { medicalNote: 'x'.repeat(201) }],
  ['a medical note that is not text', { medicalNote: 7 }],
  ['an unknown field', { address: '12 Bridge Street' }],
])('refuses %s', async (_description, fields) => {
  await assertFails(saveProfile(fields));
});

it('refuses a write by a deleted account', async () => {
  await assertFails(saveProfile({}, 'deleted'));
});
