import { button, expect } from './app';

export const chooseFile = async (page, buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose a(nother)? file/).click(),
  ]);
  await chooser.setFiles({ name: 'tend.zip', mimeType: 'application/zip', buffer });
};

/** From a new install's first screen to Today, with a readable export. */
export const restoreFrom = async (page, buffer) => {
  await button(page, /^Restore/).click();
  await chooseFile(page, buffer);
  await button(page, 'Replace and restore').click();
  await expect(button(page, 'Log sex')).toBeVisible();
  await button(page, 'Hide this message').click();
};
