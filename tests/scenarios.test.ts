import { readdirSync } from 'node:fs';
import { play } from './replay/play';

describe.each(readdirSync(`${__dirname}/scenarios`).filter((file) => file.endsWith('.json')))(
  '%s',
  (file) => {
    test.each(require(`./scenarios/${file}`))('$name', async (scenario) => {
      const expected = scenario.steps.filter((step) => step.do === 'check').map((step) => step.expect);
      expect(await play(scenario)).toMatchObject(expected);
    });
  },
);
