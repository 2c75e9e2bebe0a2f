// Everything that can be checked about the phone builds without Xcode or the Android SDK.
import { mkdirSync, existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkContract } from './native/contract.mjs';
import { checkPrivacy } from './native/privacy.mjs';
import { checkWithExtensions, checkWithoutExtensions } from './native/projects.mjs';
import { checkSyntax } from './native/syntax.mjs';
import { installDependencies, ROOT, run } from './tools.mjs';

const PROJECTS = ['ios', 'android'];
const KEPT = join('.build', 'kept');

const prebuild = (extensions) =>
  run('expo', ['prebuild', '--clean', '--no-install'], { env: { CI: '1', TEND_EXTENSIONS: extensions } });

/** A developer's own ios/ and android/ are put aside, and come back however this script ends. */
const borrowProjectFolders = () => {
  mkdirSync(KEPT, { recursive: true });
  for (const project of PROJECTS) {
    // One that is already there was left by a run that was killed.
    if (existsSync(project) && !existsSync(join(KEPT, project))) renameSync(project, join(KEPT, project));
  }
  process.on('SIGINT', () => process.exit(130));
  process.on('exit', () => {
    for (const project of PROJECTS) {
      rmSync(project, { recursive: true, force: true });
      if (existsSync(join(KEPT, project))) renameSync(join(KEPT, project), project);
    }
  });
};

process.chdir(ROOT);
installDependencies();
checkSyntax();
await checkContract();

borrowProjectFolders();
prebuild('on');
await checkWithExtensions();
await checkPrivacy();
prebuild('off');
await checkWithoutExtensions();

const platforms = PROJECTS.flatMap((platform) => ['--platform', platform]);
run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', '.build/native']);
console.log('The native sources parse and agree, both projects generate, and both bundles build.');
