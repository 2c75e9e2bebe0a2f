import { activityRow, fillActivity, saveActivity } from './support/activities';
import { button, expect, expectAccessible, field, openTab, test, text } from './support/app';
import { onboard } from './support/onboarding';

const startActivity = async (page) => {
  await button(page, 'New activity').click();
  await fillActivity(page, { solo: true });
};

test('places are typed, found again or located, then listed with their counts', async ({ page, context }) => {
  await onboard(page);
  await openTab(page, 'Activities');

  await startActivity(page);
  await expect(page.getByRole('switch', { name: 'Save to the health store' })).toBeDisabled();
  await expect(text(page, 'A browser has no health store')).toBeVisible();
  await field(page, 'Place').fill('Café Süd 🌈');
  await button(page, 'Save').click();
  await expect(text(page, 'give this one coordinates')).toBeVisible();
  await field(page, 'Coordinates').fill('52,13');
  await expect(text(page, 'That can be read in more than one way')).toBeVisible();
  await field(page, 'Coordinates').fill('52,52; 13,40');
  await expect(text(page, 'Will be saved at 52.52000, 13.40000.')).toBeVisible();
  await saveActivity(page);

  await startActivity(page);
  await field(page, 'Place').fill('CAFE su');
  await button(page, 'Use current position').click();
  await expect(text(page, 'Location is not allowed for this app')).toBeVisible();
  await expectAccessible(page, 'place-field');
  await button(page, 'Café Süd 🌈').click();
  await saveActivity(page);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -22.9, longitude: -43.2 });
  await startActivity(page);
  await button(page, 'Use current position').click();
  await expect(field(page, 'Coordinates')).toHaveValue('-22.90000, -43.20000');
  await saveActivity(page);

  await button(page, 'Map').click();
  await expect(text(page, 'A browser has no map')).toBeVisible();
  await expect(button(page, /Café Süd 🌈/)).toContainText('2 activities');
  await expectAccessible(page, 'map');
  await button(page, /-22\.90000/).click();
  await expect(activityRow(page, 'Solo')).toHaveCount(1);
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Rio');
  await button(page, 'Save').click();
  await expect(button(page, 'Rename')).toBeVisible();
  await expectAccessible(page, 'place');
  await button(page, 'Back').click();
  await button(page, /^Rio/).click();
  await button(page, 'Delete place').click();
  await expect(text(page, 'A browser has no map')).toBeVisible();
  await expect(button(page, /^Rio/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^Rio/)).toContainText('1 activity');
});
