import { button, expect } from './app';

export const doseCard = (page, name) => page.getByRole('group', { name, exact: true });

export const confirmButton = (page, name) => doseCard(page, name).getByRole('button', { name: /^Confirm/ });

/** Presses a card's Confirm, waits until the dose is stored, and puts the snackbar away. */
export const confirmDose = async (page, name) => {
  // The snackbar of an earlier dose would pass for this one's.
  await button(page, 'Hide this message').evaluateAll((shown) => shown.forEach((close) => close.click()));
  await expect(button(page, 'Hide this message')).toBeHidden();
  await confirmButton(page, name).click();
  await expect(page.getByRole('status').getByText(`${name} logged`)).toBeVisible();
  await button(page, 'Hide this message').click();
};

/** Chooses an action in a card's sheet. */
export const cardAction = async (page, name, action) => {
  await button(page, new RegExp(`^More for ${name}`)).click();
  await page
    .getByRole('dialog', { name })
    .getByRole('button', { name: new RegExp(`^${action}`) })
    .click();
};

/** A day of the week strip, named like "Friday, 5 March: missed" or "Today: taken". */
export const stripDay = (page, name) => page.getByRole('img', { name });

/** A Berlin time in March 2027, before the clocks change. The 1st is a Monday. */
export const march = (day, time) => `2027-03-${String(day).padStart(2, '0')}T${time}:00+01:00`;
