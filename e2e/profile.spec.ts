import { logActivity } from './support/activities';
import { button, expect, expectAccessible, field, openTab, test, text } from './support/app';
import { heading, onboard } from './support/onboarding';

const NAME = `ليلى "Lulu" O'Neil 🏳️‍🌈 {{x}}`;

test('Profile keeps a name with emoji, quotes and right-to-left script', async ({ page }) => {
  await onboard(page, { art: {} });
  await openTab(page, 'Profile');
  await expect(text(page, 'No activities yet')).toBeVisible();
  await button(page, /^Add your name/).click();
  await field(page, 'Name').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(text(page, 'Use at most 200 characters.')).toBeVisible();
  await field(page, 'Name').fill(`  ${NAME} `);
  await expectAccessible(page, 'profile-editor');
  await button(page, 'Save').click();
  await expect(text(page, NAME)).toBeVisible();

  await page.reload();
  await openTab(page, 'Profile');
  await text(page, NAME).click();
  await expect(field(page, 'Name')).toHaveValue(NAME);
  await button(page, 'Back').click();
  await button(page, 'Your HIV status Living with HIV').click();
  await expect(heading(page, 'Your HIV status')).toBeVisible();
});

test('Profile counts activities per month and per partner', async ({ page }) => {
  await onboard(page, { art: {} });
  await logActivity(page, { partners: [NAME], date: '2027-01-10' });
  await logActivity(page, { solo: true });

  await openTab(page, 'Profile');
  await expect(text(page, 'All time: 1 with partners, 1 solo.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Activities per month/ })).toHaveAccessibleName(
    /January 2027: 1, February 2027: 0, March 2027: 1/,
  );
  await expectAccessible(page, 'profile');
  const row = page.getByRole('group', { name: 'Per partner' }).getByRole('button');
  await expect(row).toContainText(NAME);
  await expect(row).toContainText('1 activity');
  await row.click();
  await expect(button(page, 'Edit')).toBeVisible();
});
