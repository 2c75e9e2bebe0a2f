import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plugins from '@expo/config-plugins';
import { ROOT } from '../tools.mjs';

const { AndroidConfig, IOSConfig, XML } = plugins;

const read = (path) => readFileSync(join(ROOT, path), 'utf8');

const UNWANTED = /CAMERA|RECORD_AUDIO|_STORAGE|READ_MEDIA|SYSTEM_ALERT_WINDOW|BACKGROUND_LOCATION|AD_ID|c2dm/;
/** A library's own manifest declares these, so only a removal keeps them out of the merged one. */
const REMOVED = ['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'];

const checkAndroid = async () => {
  assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);

  const main = join(ROOT, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/extraction_rules');

  const rules = await XML.readXMLAsync({ path: join(main, 'res/xml/extraction_rules.xml') });
  for (const section of ['cloud-backup', 'device-transfer']) {
    const [{ include, exclude }] = rules['data-extraction-rules'][section];
    assert.equal(include, undefined, `${section} includes files`);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
      assert.ok(
        exclude.some(({ $ }) => $.domain === domain && $.path === '.'),
        `${section} does not exclude ${domain}`,
      );
  }

  const named = (removed) =>
    manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(
    named(false).filter((name) => UNWANTED.test(name)),
    [],
  );
  assert.ok(named(false).includes('USE_BIOMETRIC'), 'The lock has no permission');
  for (const name of REMOVED) assert.ok(named(true).includes(name), `${name} is not blocked`);
  assert.ok(!named(true).includes('DETECT_SCREEN_CAPTURE'), 'expo-screen-capture cannot start on Android 14');
};

const checkIos = () => {
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'], 'true');

  const info = readFileSync(join(IOSConfig.Paths.getSourceRoot(ROOT), 'Info.plist'), 'utf8');
  assert.match(info, /<key>NSFaceIDUsageDescription<\/key>\s*<string>Tend /);
  assert.doesNotMatch(info, /NSCameraUsage|NSMicrophoneUsage|NSLocationAlways|UIFileSharingEnabled/);

  const linker = join(ROOT, 'node_modules/expo/bin/autolinking');
  const linked = execFileSync(process.execPath, [linker, 'resolve', '--platform', 'apple', '--json'], {
    cwd: ROOT,
  });
  const subscribers = JSON.parse(linked).modules.flatMap((module) => module.appDelegateSubscribers ?? []);
  assert.ok(subscribers.includes('BackupExclusionSubscriber'), 'The backup exclusion is not linked');
};

/** Rejects unless the prebuilt ios/ and android/ encrypt, stay out of backups and ask for nothing unused. */
export const checkPrivacy = async () => {
  checkIos();
  await checkAndroid();
};
