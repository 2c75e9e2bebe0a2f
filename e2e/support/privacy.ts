import { button, expect, text } from './app';
import { openSetting } from './settings';

/** Gives the page a platform authenticator. `owner(false)` puts a stranger in front of it. */
export const addAuthenticator = async (page) => {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return {
    owner: (isUserVerified) => session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
    forgetPasskeys: () => session.send('WebAuthn.clearCredentials', { authenticatorId }),
  };
};

export const lockSwitch = (page) => page.getByRole('switch', { name: /^App lock/ });

/** From Today. */
export const openPrivacy = async (page) => {
  await openSetting(page, 'Privacy');
  await expect(text(page, 'What is protected')).toBeVisible();
};

/** Starts and ends on Today. */
export const turnLockOn = async (page) => {
  await openPrivacy(page);
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
};

export const unlock = async (page) => {
  await button(page, 'Unlock').click();
  await expect(text(page, 'Tend is locked')).toBeHidden();
};

/** Leaves the app for a file on its origin, so that its storage is free to read and change. */
export const closeApp = (page) => page.goto('/metadata.json');

/** Every file in the origin's private file system, and `localStorage`, as one text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const read = async (entry) =>
      entry.kind === 'file'
        ? (await entry.getFile()).text()
        : (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
    return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
  });

/** Overwrites bytes of the closed database. expo-sqlite puts a header of its own before them. */
export const patchDatabase = (page, offset, bytes) =>
  expect(() =>
    page.evaluate(
      async ([at, data]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values()) {
          if (!(await (await handle.getFile()).slice(0, 512).text()).includes('tend.db\0')) continue;
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position: 4096 + at, data: new Uint8Array(data) });
          return stream.close();
        }
        throw new Error('There is no database');
      },
      [offset, bytes],
    ),
  ).toPass();
