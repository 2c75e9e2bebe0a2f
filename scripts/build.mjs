import { installDependencies, run } from './tools.mjs';

installDependencies();
run('expo', ['export', '--platform', 'web', '--output-dir', process.argv[2] ?? 'dist']);
