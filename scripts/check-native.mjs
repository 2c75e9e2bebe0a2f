import { installDependencies, run } from './tools.mjs';

installDependencies();
run('expo', [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  '.build/native',
]);
run('expo', ['prebuild', '--clean', '--no-install'], { env: { CI: '1' } });
