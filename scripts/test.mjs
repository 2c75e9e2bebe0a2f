import { findBrowser } from './browser.mjs';
import { installDependencies, run } from './tools.mjs';

installDependencies();
const CHROME_PATH = await findBrowser();
run('eslint', ['.', '--max-warnings', '0']);
run('tsc', ['--noEmit']);
run('jest', []);
run('node', ['scripts/build.mjs']);
run('playwright', ['test'], { env: { CHROME_PATH } });
