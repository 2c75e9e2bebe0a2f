import { installDependencies, run } from './tools.mjs';

installDependencies();
run('node', ['scripts/build.mjs', '.build/demo'], { env: { TEND_DEMO: '1' } });
run('tsx', ['bench/serveDemo.ts']);
