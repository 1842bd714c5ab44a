import type { Page } from '@playwright/test';

import { captureState, expect, type TestApp } from '../e2e/support';

export async function captureWhenShown(page: Page, text: string | RegExp, stateName: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, stateName);
}

/** Also hides the map under the tab, which takes seconds to redraw for each variant without a GPU. */
export async function openTab(page: Page, name: 'Contacts' | 'Check' | 'Settings') {
  await page.addStyleTag({ content: '[aria-hidden="true"] .maplibregl-map { display: none }' });
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function waitForContacts(app: TestApp) {
  await expect
    .poll(() => app.evaluate(({ stores }) => stores.contacts.getState().contacts))
    .not.toBeNull();
}

/** Makes the contact subscriptions stall or fail, and clears what they had delivered. */
export async function interruptContacts(app: TestApp, outcome: 'loading' | 'failed') {
  await app.evaluate(({ services, stores }, hasFailed) => {
    services.contacts.subscribeToContacts = () => () => {};
    services.contacts.subscribeToFollowedWalkers = () => () => {};
    services.contacts.subscribeToInvitations = () => () => {};
    stores.contacts.getState().retry();
    stores.contacts.setState({ contacts: null, followedWalkers: null, hasFailed });
  }, outcome === 'failed');
}
