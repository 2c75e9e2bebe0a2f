import { button, expect, expectAccessible, field, test, text, travelTo } from './support/app';
import { heading, onboard, radio } from './support/onboarding';
import { answer, goBack, openSetting } from './support/settings';
import { confirmDose, doseCard } from './support/today';

const question = (page) => page.getByRole('alertdialog');

test('a positive status explains PrEP, offers to hide it and offers ART', async ({ page }) => {
  await onboard(page, { status: 'negative', prep: {} });
  await button(page, 'Settings').click();
  await expectAccessible(page, 'settings');
  await button(page, /^Your HIV status/).click();
  await radio(page, /^Living with HIV/).click();
  await expect(question(page)).toContainText('Speak to a clinician');
  await answer(page, 'Keep it for now');
  await answer(page, 'Not now');
  await expectAccessible(page, 'status');

  await button(page, 'Set up ART').click();
  await button(page, 'Save').click();
  await expect(question(page)).toContainText('Your PrEP dose for today 09:00 is not logged yet.');
  await answer(page, 'Hide PrEP and use ART');
  await expect(heading(page, 'Your HIV status')).toBeVisible();
  await goBack(page);
  await button(page, 'Show PrEP').click();
  await expect(question(page)).toContainText('PrEP is not treatment');
  await answer(page, 'Close');
  await goBack(page);
  await expect(doseCard(page, 'ART')).toBeVisible();
  await expect(doseCard(page, 'PrEP')).toHaveCount(0);
});

test('neither a new status nor an abandoned PrEP set-up stops ART', async ({ page }) => {
  await onboard(page, { art: {} });
  await confirmDose(page, 'ART');
  await openSetting(page, 'Your HIV status');
  await radio(page, /^Unknown/).click();
  await expect(question(page)).toContainText('Your ART reminders carry on');
  await answer(page, 'Close');
  await goBack(page);

  await button(page, /^Set up PrEP/).click();
  await button(page, 'Save').click();
  await expect(question(page)).toContainText('never stop ART without your clinician');
  await answer(page, 'Cancel');
  await goBack(page);
  await expect(heading(page, 'Settings')).toBeVisible();
  await goBack(page);
  await expect(doseCard(page, 'ART')).toContainText('29 pills left');
  await expect(doseCard(page, 'PrEP')).toHaveCount(0);
});

test('hiding names an owed dose, and showing ART again hides PrEP', async ({ page }) => {
  await onboard(page, { status: 'unknown', art: {} });
  await openSetting(page, 'Hide ART');
  await expect(question(page)).toContainText('Your ART dose for today 09:00 is not logged yet.');
  await answer(page, 'Hide ART');
  await expect(button(page, 'Show ART')).toBeVisible();
  await button(page, /^Set up PrEP/).click();
  await button(page, 'Save').click();

  await button(page, 'Show ART').click();
  await answer(page, 'Hide PrEP and use ART');
  await answer(page, 'Set my status');
  await expect(button(page, 'Show PrEP')).toBeVisible();
  await expect(button(page, 'Edit ART. Daily at 09:00')).toBeVisible();
});

test('PrEP is added from Today, and switching its mode names the pills owed', async ({ page }) => {
  await onboard(page);
  await button(page, 'Add a medication').click();
  await expect(heading(page, 'Add a medication')).toBeVisible();
  await expectAccessible(page, 'setup-choose');
  await button(page, /^Set up PrEP/).click();
  await radio(page, 'On demand').click();
  await expect(text(page, 'hepatitis B')).toBeVisible();
  await expectAccessible(page, 'setup-on-demand');
  await button(page, 'Save').click();
  await confirmDose(page, 'PrEP');

  await travelTo(page, '2027-03-01T12:00:00+01:00');
  await openSetting(page, 'Edit PrEP');
  await radio(page, 'Daily').click();
  await field(page, 'Dose time').fill('08:00');
  await button(page, 'Save').click();
  await expect(question(page)).toContainText(
    'Your course still needs 2 pills. The next is due tomorrow 07:00.',
  );
  await answer(page, 'Switch');
  await expect(button(page, 'Edit PrEP. Daily at 08:00')).toBeVisible();
  await goBack(page);
  await expect(doseCard(page, 'PrEP')).toContainText('28 pills left');
});
