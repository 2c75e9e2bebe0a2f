import { installDependencies, run } from './tools.mjs';

installDependencies();
// One server for both: a browser at the address it prints, and a development build on a phone.
run('expo', ['start', '--dev-client', '--web', ...process.argv.slice(2)], {
  env: { BROWSER: process.env.BROWSER ?? 'none' },
});
