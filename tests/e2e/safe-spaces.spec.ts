import { createTownReadLock, createUser, expect, test } from './support';

test(
  'acceptance 12: a closed safe space is greyed out below the open ones',
  createTownReadLock(),
  async ({ openApp }) => {
    const { page } = await openApp(await createUser('Alex'));

    await page.getByRole('button', { name: /Nearest safe space/ }).click();

    const rows = page.getByRole('listitem');
    const closedRow = rows.filter({ hasText: 'Old Market Library' });
    await expect(closedRow).toContainText('Closed');
    await expect(closedRow).toHaveCSS('background-color', 'rgb(235, 227, 206)');
    await expect(rows.first()).toContainText('Open');
    await expect(rows.first()).toHaveCSS('background-color', 'rgb(255, 251, 241)');
    const rowTexts = await rows.allInnerTexts();
    const lastOpenIndex = rowTexts.findLastIndex((text) => /Open|Closes soon/.test(text));
    expect(rowTexts.findIndex((text) => text.includes('Old Market Library'))).toBeGreaterThan(
      lastOpenIndex,
    );
  },
);
