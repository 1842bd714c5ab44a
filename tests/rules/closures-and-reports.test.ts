import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { encodePolyline } from '@domain/geometry/polyline';
import { featureFieldsSchema } from '@domain/schemas/feature';
import { DAY_MS } from '@domain/time';

import { buildFeature, buildPosition } from '../support/builders';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';

const rules = setUpRulesEnvironment();
const getEditor = () => rules.getClient('editor', { role: 'editor' });
const getWalker = () => rules.getClient('walker');

const REPORT = { ...buildPosition(), kind: 'light_out', note: '', isOpen: true };
const CLOSURE = {
  polyline: encodePolyline([buildPosition(), buildPosition(100)]),
  streetName: 'Mill Lane',
  reason: 'Gas works',
  expiresAt: new Date(Date.now() + DAY_MS),
};

beforeEach(() =>
  rules.seedDocuments({
    'users/editor': buildProfile('editor', { role: 'editor' }),
    'users/walker': buildProfile('walker'),
    'streetClosures/works': CLOSURE,
    'walkerReports/first': REPORT,
    'rateCounters/walker_report_2027-01-15': { userId: 'walker', count: 1 },
    'safetyFeatures/cafe': {
      ...featureFieldsSchema.encode(buildFeature()),
      deleted: false,
      importId: null,
      revision: 1,
    },
  }),
);

const createStamp = (updatedBy = 'editor') => ({ updatedBy, updatedAt: serverTimestamp() });

describe('a street closure', () => {
  const saveClosure = (changes = {}) =>
    setDoc(doc(getEditor(), 'streetClosures/new'), { ...CLOSURE, ...createStamp(), ...changes });

  it('is saved by an editor', () => assertSucceeds(saveClosure()));

  it('is deleted by an editor', () =>
    assertSucceeds(deleteDoc(doc(getEditor(), 'streetClosures/works'))));

  it('is read by a walker', () =>
    assertSucceeds(getDocs(collection(getWalker(), 'streetClosures'))));

  it('is not saved by a walker', () =>
    assertFails(
      setDoc(doc(getWalker(), 'streetClosures/new'), { ...CLOSURE, ...createStamp('walker') }),
    ));

  it('is not deleted by a walker', () =>
    assertFails(deleteDoc(doc(getWalker(), 'streetClosures/works'))));

  it.each([
    { reason: '' },
    { polyline: 'not a polyline' },
    { expiresAt: new Date(0) },
    { expiresAt: new Date('2999-01-01') },
  ])('is refused with %j', (changes) => assertFails(saveClosure(changes)));
});

describe('a report', () => {
  it('is not read by a walker', () => assertFails(getDoc(doc(getWalker(), 'walkerReports/first'))));

  it('is not listed by a walker', () =>
    assertFails(getDocs(collection(getWalker(), 'walkerReports'))));

  it('is not read with an editor claim that the profile lacks', () =>
    assertFails(getDoc(doc(rules.getClient('walker', { role: 'editor' }), 'walkerReports/first'))));

  it('is not written directly, which would avoid the daily limit', () =>
    assertFails(setDoc(doc(getWalker(), 'walkerReports/new'), REPORT)));

  it('is listed by an editor', () =>
    assertSucceeds(getDocs(collection(getEditor(), 'walkerReports'))));

  it('is closed by an editor', () =>
    assertSucceeds(updateDoc(doc(getEditor(), 'walkerReports/first'), { isOpen: false })));

  it('is not reworded by an editor', () =>
    assertFails(updateDoc(doc(getEditor(), 'walkerReports/first'), { note: 'Fine' })));
});

describe('an editor', () => {
  it.each([
    'users/walker',
    'rateCounters/walker_report_2027-01-15',
    'liveLocations/walker',
    'emergencyProfiles/walker',
  ])('does not read %s', (path) => assertFails(getDoc(doc(getEditor(), path))));

  it.each(['rateCounters', 'routePlans', 'locationPings', 'sosEvents', 'securityChecks'])(
    'does not list the %s of a walker',
    (name) =>
      assertFails(getDocs(query(collection(getEditor(), name), where('userId', '==', 'walker')))),
  );
});

describe('special dates', () => {
  const saveExceptions = (hoursExceptions: unknown) =>
    updateDoc(doc(getEditor(), 'safetyFeatures/cafe'), {
      hoursExceptions,
      revision: 2,
      ...createStamp(),
    });

  it('are saved in their stored form', () =>
    assertSucceeds(saveExceptions('2027-12-24 09:00-13:00,18:00-24:00; 2027-12-25 off')));

  it.each(['', '2027-12-25', '2027-12-25 off; ', '25/12/2027 off', 7])(
    'are refused as %j',
    (value) => assertFails(saveExceptions(value)),
  );
});
