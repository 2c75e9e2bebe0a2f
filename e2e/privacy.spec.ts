import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
  toBackground,
  toForeground,
} from './support/app';
import { onboard } from './support/onboarding';
import { addPartner } from './support/partners';
import {
  addAuthenticator,
  closeApp,
  lockSwitch,
  openPrivacy,
  patchDatabase,
  storedText,
  turnLockOn,
  unlock,
} from './support/privacy';
import { doseCard } from './support/today';

const ON_PREP = { prep: { mode: 'daily' } };

const leaveAndReturn = async (page) => {
  await toBackground(page);
  await toForeground(page);
};

/** Neither eyes nor a screen reader get anything but the lock screen. */
const expectLocked = async (page) => {
  await expect(button(page, 'Unlock')).toBeVisible();
  expect(await page.locator('#root').innerText()).toMatch(/^\s*Tend is locked[^]{0,80}Unlock\s*$/);
  expect(await page.locator('#root').ariaSnapshot()).not.toMatch(/PrEP|textbox|dialog|tab/);
};

const expectOnboarding = (page) => expect(button(page, /^Restore/)).toBeVisible();

test('Acceptance check 10: back from the background, content is hidden until authentication succeeds', async ({
  page,
}) => {
  const device = await addAuthenticator(page);
  await onboard(page, ON_PREP);
  await turnLockOn(page);
  await leaveAndReturn(page);
  await expectLocked(page);

  await device.owner(false);
  await button(page, 'Unlock').click();
  await expect(text(page, 'That did not unlock it')).toBeVisible();
  await expectLocked(page);
  await expectAccessible(page, 'lock');

  await device.owner(true);
  await unlock(page);
  await expect(doseCard(page, 'PrEP')).toBeVisible();

  await page.reload();
  await expectLocked(page);
  expect(await page.locator('#root').textContent()).not.toContain('PrEP');
  await device.forgetPasskeys();
  await button(page, 'Unlock').click();
  await button(page, /^Passkey gone/).click();
  await expect(doseCard(page, 'PrEP')).toBeVisible();
});

test('an open sheet, a half-filled form and a dialog wait under the lock', async ({ page }) => {
  await addAuthenticator(page);
  await onboard(page, ON_PREP);
  await turnLockOn(page);
  const lockAndUnlock = async () => {
    await leaveAndReturn(page);
    await expectLocked(page);
    await page.keyboard.type('xyz');
    await page.keyboard.press('Escape');
    await unlock(page);
  };

  await button(page, /^More for PrEP/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await lockAndUnlock();
  await button(page, 'Close').click();

  await button(page, 'Log sex').click();
  await field(page, 'Notes').fill('half a thought');
  await lockAndUnlock();
  await button(page, 'Back').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await lockAndUnlock();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Notes')).toHaveValue('half a thought');
});

test('turning the lock off and Delete all ask again, and deleting leaves nothing', async ({ page }) => {
  const device = await addAuthenticator(page);
  await onboard(page, ON_PREP);
  await addPartner(page, { name: 'Markerperson' });
  await turnLockOn(page);
  expect(await storedText(page)).toContain('Markerperson');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/marker/i);

  await openPrivacy(page);
  await expect(text(page, 'Not encrypted in a browser')).toBeVisible();
  await expectAccessible(page, 'privacy');
  const deleteAll = async () => {
    await button(page, /^Delete all data/).click();
    await button(page, 'Delete everything').click();
  };

  await device.owner(false);
  for (const action of [() => lockSwitch(page).click(), deleteAll]) {
    await action();
    await expect(text(page, 'could not confirm that it is you')).toBeVisible();
    await expect(lockSwitch(page)).toBeChecked();
    await button(page, 'Hide this message').click();
  }

  await device.owner(true);
  await deleteAll();
  await expectOnboarding(page);
  await page.reload();
  await expectOnboarding(page);
  await closeApp(page);
  expect(await storedText(page)).not.toMatch(/markerperson|passkeyId/i);
});

test('without an authenticator the lock says so, and a hidden tab is still covered', async ({ page }) => {
  await page.addInitScript(() => delete window.PublicKeyCredential);
  await onboard(page, ON_PREP);
  await openPrivacy(page);
  await expect(text(page, 'the app lock is not available here')).toBeVisible();
  await expect(lockSwitch(page)).toBeHidden();
  await toBackground(page);
  await expect(page.getByRole('heading', { name: 'Tend', exact: true })).toBeVisible();
});

test('a second tab says so and takes over later, and a reload is never taken for one', async ({
  page,
  context,
}) => {
  await onboard(page, ON_PREP);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Tend is open in another tab')).toBeVisible();
  await expectAccessible(second, 'second-tab');

  for (const waitUntil of ['commit', 'domcontentloaded', 'load', 'commit']) {
    // The browser refuses a reload while the page is between two documents.
    await expect(() => page.reload({ waitUntil })).toPass({ timeout: 15_000 });
  }
  await expect(doseCard(page, 'PrEP')).toBeVisible();

  await closeApp(page);
  await button(second, 'Try again').click();
  await expect(doseCard(second, 'PrEP')).toBeVisible();
});

test('a newer or damaged database is kept until the user agrees to start again', async ({ page }) => {
  const USER_VERSION_BYTE = 63;
  const reopenWith = async (offset, bytes) => {
    await closeApp(page);
    await patchDatabase(page, offset, bytes);
    await page.goto('/');
  };
  await onboard(page, ON_PREP);

  await reopenWith(USER_VERSION_BYTE, [99]);
  await expect(text(page, 'Update Tend to go on')).toBeVisible();
  await reopenWith(USER_VERSION_BYTE, [1]);
  await expect(doseCard(page, 'PrEP')).toBeVisible();

  const PAGE = 8192;
  await reopenWith(2 * PAGE, Array(PAGE).fill(7));
  await expect(text(page, 'Your records cannot be read')).toBeVisible();

  await reopenWith(0, Array(100).fill(7));
  await button(page, 'Try again').click();
  await expect(text(page, 'Your records cannot be read')).toBeVisible();
  await expectAccessible(page, 'recovery');
  await button(page, 'Delete and start again').click();
  await button(page, 'Delete everything').click();
  await expectOnboarding(page);
});
