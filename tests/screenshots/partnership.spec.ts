import { seedPartnership } from '../../dev/seed/seed-partnership';
import { captureState, createUser, expect, firestore, test, TOWN_LOCK } from '../e2e/support';
import { clickButton, fillField, getButton, openSettings } from '../e2e/support/controls';
import { openPartnership } from '../e2e/support/editor-steps';
import { clearPartnership } from '../e2e/support/partnership-data';
import { STACK_ADDRESS } from '../e2e/support/stack';

async function launchPartnership(openApp, { isSeeded = true } = {}) {
  await clearPartnership();
  if (isSeeded) await seedPartnership(STACK_ADDRESS);
  const app = await openApp(await createUser('Morgan', { role: 'editor' }));
  await openPartnership(app.page);
  return app;
}

test('a new partnership', TOWN_LOCK, async ({ openApp }) => {
  const app = await launchPartnership(openApp, { isSeeded: false });
  const { page } = app;
  await page.getByText('No figures yet').waitFor();
  await captureState(page, 'partnership-new');

  await clickButton(page, 'Add details');
  await page.getByRole('textbox', { name: /Contact e-mail/ }).fill('hello');
  await clickButton(page, 'Save details');
  await captureState(page, 'partnership-details-invalid');
});

test('partnership figures and details', TOWN_LOCK, async ({ openApp }) => {
  const { page } = await launchPartnership(openApp);
  await page.getByText('Walks by hour').waitFor();
  await captureState(page, 'partnership');
  await page.getByRole('radio', { name: /Checks/ }).click();
  await clickButton(page, 'By day');
  await page.getByRole('img', { name: /checks/ }).click();
  await expect(page.getByText(/^Busiest/)).toBeHidden();
  await captureState(page, 'partnership-by-day');

  await clickButton(page, /^Details/);
  await fillField(page, 'Partnership name', 'Millford Nights');
  await firestore.doc('partnership/details').update({ name: 'Millford Business District' });
  await clickButton(page, 'Save details');
  await getButton(page, 'Save mine').waitFor();
  await captureState(page, 'partnership-details-conflict');
});

test('recent changes', TOWN_LOCK, async ({ openApp }) => {
  const { page } = await launchPartnership(openApp);
  await clickButton(page, /Changes and export/);
  await page.getByText('No changes yet').waitFor();
  await captureState(page, 'partnership-changes-empty');

  const updatedBy = (await createUser('Priya', { role: 'editor' })).id;
  const changes = [
    { action: 'deactivated', subject: 'safe_space', name: 'Guild Hall' },
    { action: 'added', subject: 'guardian', name: 'Street pastors' },
    { action: 'changed', subject: 'boundary', name: null },
  ];
  for (const [index, change] of changes.entries()) {
    const updatedAt = new Date(Date.now() - index * 100_000_000);
    await firestore.collection('editorChanges').add({ ...change, updatedBy, updatedAt });
  }
  await clickButton(page, 'Back');
  await clickButton(page, /Changes and export/);
  await page.getByText(/Added by Priya/).waitFor();
  await captureState(page, 'partnership-changes');
});

test('lighting gaps', TOWN_LOCK, async ({ openApp }) => {
  const { page } = await launchPartnership(openApp);
  await clickButton(page, /Lighting gaps/);
  await expect(getButton(page, 'Export as CSV')).toBeVisible({ timeout: 20_000 });
  await captureState(page, 'partnership-gaps');
  await getButton(page, /unlit/).nth(1).click();
  await captureState(page, 'partnership-gap-selected');

  await page.route(/listLightingGaps/, (route) =>
    route.fulfill({ json: { result: { walkCount: 120, gaps: [] } } }),
  );
  await clickButton(page, 'Back');
  await clickButton(page, /Lighting gaps/);
  await page.getByText('No gaps').waitFor();
  await captureState(page, 'partnership-no-gaps');
});

test('the partnership’s details for walkers', TOWN_LOCK, async ({ openApp, server }) => {
  await seedPartnership(STACK_ADDRESS);
  // The server's copy of the details expires after a minute.
  await server.advanceClock(300_000);
  const visitor = await openApp(null);
  await getButton(visitor.page, /Run by/).waitFor();
  await captureState(visitor.page, 'partnership-welcome');
  await clickButton(visitor.page, /Run by/);
  await captureState(visitor.page, 'partnership-welcome-contacts');

  const { page } = await openApp(await createUser());
  await openSettings(page);
  await clickButton(page, /Credits/);
  await page.getByText('Who runs Waylight').waitFor();
  await captureState(page, 'partnership-credits');
});

for (const outcome of ['loading', 'failed', 'offline']) {
  test(`the Partnership screens: ${outcome}`, TOWN_LOCK, async ({ openApp }) => {
    const app = await openApp(await createUser('Morgan', { role: 'editor' }));
    const { page } = app;
    await app.updateSettings({ connection: outcome === 'offline' ? 'offline' : 'unreachable' });
    if (outcome === 'loading') {
      await app.evaluate(({ services }) => {
        const neverSettle = () => new Promise(() => {});
        services.functions.call = neverSettle;
        services.editor.listImports = neverSettle;
        for (const name of ['listDailyCounts', 'listChanges', 'readDetails'])
          services.partnership[name] = neverSettle;
      });
    }
    async function captureScreen(name: string) {
      if (outcome !== 'loading') await getButton(page, 'Try again').waitFor();
      await captureState(page, `partnership-${name}-${outcome}`);
    }

    await openPartnership(page);
    await captureScreen('overview');
    const screens = { gaps: /Lighting gaps/, changes: /Changes and export/, details: /^Details/ };
    for (const [name, row] of Object.entries(screens)) {
      await clickButton(page, row);
      await captureScreen(name);
      await clickButton(page, 'Back');
    }
  });
}
