import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { installDependencies, QUIET, run } from './tools.mjs';

const input = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!process.argv[2] || !existsSync(input)) {
  console.error(
    'Usage: npm run -s replay -- FILE, where FILE holds scenarios (see tests/scenarios/README.md).',
  );
  process.exit(2);
}

installDependencies();
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
const output = join(folder, 'facts.json');
run('jest', ['--testMatch', '**/replay/run.ts'], {
  ...QUIET,
  env: { REPLAY_INPUT: input, REPLAY_OUTPUT: output },
});
console.log(readFileSync(output, 'utf8'));
