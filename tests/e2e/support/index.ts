export { expect } from '@playwright/test';

export { TEST_PASSWORD } from '../../../dev/seed/logins';
export { findSamplePosition } from '../../../dev/seed/sample-town';
export { captureState, findAccessibilityProblems } from './capture-state';
export { listUserDocuments } from './documents';
export { test } from './fixtures';
export { findLink, listEmails, waitForEmail } from './inbox';
export { createContact, createEmailAddress, createUser, setLiveLocation } from './people';
export { auth, firestore } from './stack';
export type { TestApp } from './test-app';
export { createTownReadLock, getPosition, TOWN_CENTRE, TOWN_LOCK } from './test-town';
