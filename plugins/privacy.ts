import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const FACE_ID = 'Tend uses Face ID for its app lock.';

/**
 * Libraries and the template declare these, and the app uses none. DETECT_SCREEN_CAPTURE must stay:
 * expo-screen-capture needs it to start on Android 14.
 */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
];

const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [name, `device_${name}`]);
const EXCLUDE_ALL = [...DOMAINS, 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
<cloud-backup>
${EXCLUDE_ALL}
</cloud-backup>
<device-transfer>
${EXCLUDE_ALL}
</device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withNoTransfer = (config: ExpoConfig): ExpoConfig => {
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/extraction_rules';
    return mod;
  });
};

/** Encryption, the lock, backups and permissions. iOS backups are handled by modules/backup-exclusion. */
export const addPrivacy = (config: ExpoConfig): ExpoConfig =>
  withNoTransfer({
    ...config,
    android: {
      ...config.android,
      allowBackup: false,
      blockedPermissions: [...(config.android?.blockedPermissions ?? []), ...UNUSED_PERMISSIONS],
    },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-sqlite', { useSQLCipher: true }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ],
  });
