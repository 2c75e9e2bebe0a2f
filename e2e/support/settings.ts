import { button } from './app';

/** From Today, opens the Settings row whose name starts with that. */
export const openSetting = async (page, name) => {
  await button(page, 'Settings').click();
  await button(page, new RegExp(`^${name}`)).click();
};

export const goBack = (page) => button(page, 'Back').click();

/** Answers the open question. */
export const answer = (page, label) =>
  page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
