// Started by scripts/replay.mjs. It runs under Jest, which is where the app's modules load without a phone.
import { readFileSync, writeFileSync } from 'node:fs';
import { play } from './play';

test('replay', async () => {
  const scenarios = JSON.parse(new TextDecoder().decode(readFileSync(process.env.REPLAY_INPUT)));
  const reports = [];
  for (const scenario of scenarios) reports.push(await play(scenario));
  expect(reports).toHaveLength(scenarios.length);
  writeFileSync(process.env.REPLAY_OUTPUT, JSON.stringify(reports));
}, 3_600_000);
