import { button, expect, field, openApp } from './app';

const STATUSES = { negative: /^HIV negative/, positive: /^Living with HIV/, unknown: /^Unknown/ };

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });
export const toggle = (page, name) => page.getByRole('switch', { name });
export const medicationBox = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

/** Presses Continue on the step with that title, and waits until the step is left. */
export const continueFrom = async (page, title) => {
  await expect(heading(page, title)).toBeVisible();
  await button(page, /^(Continue|Not now)$/).click();
  await expect(heading(page, title)).toBeHidden();
};

/** From the welcome step to the choice of medications. */
export const acceptAndAnswer = async (page, status) => {
  await button(page, 'Accept and continue').click();
  await radio(page, STATUSES[status]).click();
  await continueFrom(page, 'Your HIV status');
};

/** From the discreet theme's step to Today. */
export const finishOnboarding = async (page, theme) => {
  if (theme) await radio(page, new RegExp(`^${theme}$`, 'i')).click();
  await continueFrom(page, 'Discreet reminders');
  await continueFrom(page, 'Reminders');
  await button(page, 'Finish').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
};

const fillShared = async (page, { pills, repeat }) => {
  if (pills !== undefined) await field(page, 'Pills left').fill(String(pills));
  if (repeat) await field(page, 'Minutes between repeats').fill(String(repeat));
  else if (repeat !== undefined) await toggle(page, 'Repeat until confirmed').click();
};

const fillArt = async (page, { times: [first, second] = ['09:00'], ...shared }) => {
  await field(page, 'Dose time').fill(first);
  if (second) {
    await radio(page, 'Twice a day').click();
    await field(page, 'Second dose time').fill(second);
  }
  await fillShared(page, shared);
};

const fillPrep = async (page, { mode = 'daily', time, alreadyTaking, ...shared }) => {
  if (mode === 'on_demand') await radio(page, 'On demand').click();
  if (time && mode === 'daily') await field(page, 'Dose time').fill(time);
  if (alreadyTaking) await toggle(page, 'Already taking it every day').click();
  await fillShared(page, shared);
};

/**
 * Opens a fresh install and ends on Today. What is left out keeps the form's default: 09:00, 30 pills,
 * repeats every 15 minutes (`repeat: null` for none) and the plants theme. The status is positive with `art`.
 */
export const onboard = async (page, options = {}) => {
  const { at, art, prep, doxypep, theme, status = art ? 'positive' : 'unknown' } = options;
  await openApp(page, at);
  await acceptAndAnswer(page, status);

  // A positive status has ART ticked in advance.
  if (Boolean(art) !== (status === 'positive')) await medicationBox(page, 'ART').click();
  if (prep) await medicationBox(page, 'PrEP').click();
  if (doxypep) await medicationBox(page, 'DoxyPEP').click();
  await button(page, 'Continue').click();
  if (art && status !== 'positive') await button(page, 'Keep my status').click();

  if (art) {
    await fillArt(page, art);
    await continueFrom(page, 'Set up ART');
  }
  if (prep) {
    await fillPrep(page, prep);
    await continueFrom(page, 'Set up PrEP');
  }
  if (doxypep) await continueFrom(page, 'Set up DoxyPEP');
  await finishOnboarding(page, theme);
};
