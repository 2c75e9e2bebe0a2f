// Crosses partner mixes with PrEP's mode and state, the condom, the user's own status and hidden medications.
import { HOUR } from '@/constants/time';
import { deleteActivity, saveActivity } from '@/store/activities';
import { currentEvaluated } from '@/store/app';
import { saveIntake } from '@/store/intakes';
import { hideMedication, saveMedication } from '@/store/medications';
import { deletePartner, savePartner } from '@/store/partners';
import { updateProfile } from '@/store/profile';
import { freshInstall, openAppAt } from '../support/device';

const SEX = Date.parse('2027-03-10T22:00:00+01:00');

// [name, partners' trust, solo, deleted, is an exposure]
const MIXES = [
  ['none', [], false, false, true],
  ['solo', [], true, false, false],
  ['trusted', [true, true], false, false, false],
  ['untrusted', [false], false, false, true],
  ['mixed', [true, false], false, false, true],
  ['deleted and trusted', [true], false, true, false],
  ['deleted and untrusted', [false], false, true, true],
];

// [name, set-up, pills as [hours before sex, count], state, the warning for an exposure]
const PREP = [
  ['on demand, no pills', { mode: 'on_demand' }, [], 'not_protected', 'unprotected'],
  ['on demand, just loaded', { mode: 'on_demand' }, [[1, 2]], 'not_yet_protected', 'unprotected'],
  ['on demand, loaded', { mode: 'on_demand' }, [[4, 2]], 'protected', null],
  ['on demand, 30 h after loading', { mode: 'on_demand' }, [[30, 2]], 'protected', 'late_dose'],
  ['daily, no pills', { mode: 'daily' }, [], 'not_protected', 'unprotected'],
  [
    'daily, leading in',
    { mode: 'daily' },
    [
      [37, 1],
      [13, 1],
    ],
    'not_yet_protected',
    'unprotected',
  ],
  [
    'daily, established',
    { mode: 'daily', alreadyTaking: true },
    [
      [37, 1],
      [13, 1],
    ],
    'protected',
    null,
  ],
  ['daily, established but lapsing', { mode: 'daily', alreadyTaking: true }, [], 'protected', 'late_dose'],
];

const CASES = PREP.flatMap((prep) =>
  ['negative', 'unknown', 'positive'].flatMap((status) =>
    [[], ['prep'], ['doxypep'], ['prep', 'doxypep']].map((hidden) => [prep[0], status, hidden, prep]),
  ),
);

test.each(CASES)(
  '%s; own status %s; hidden %j',
  async (_, status, hidden, [, setUp, pills, state, raised]) => {
    await freshInstall(SEX - 62 * HOUR);
    await saveMedication('prep', setUp);
    await saveMedication('doxypep', {});
    await updateProfile({ hivStatus: status });
    await openAppAt(SEX);
    for (const [hours, count] of pills)
      await saveIntake({ medication: 'prep', takenAt: SEX - hours * HOUR, pills: count });
    for (const kind of hidden) await hideMedication(kind);

    const prepCounts = status !== 'positive' && !hidden.includes('prep');
    expect(currentEvaluated().situation.protection?.state ?? null).toBe(prepCounts ? state : null);

    for (const [mix, trusts, solo, deleted, exposure] of MIXES) {
      const ids = [];
      for (const trusted of trusts)
        ids.push(
          await savePartner({ name: mix, gender: 'other', hivStatus: 'unknown', trusted, info: null }),
        );
      const participants = ids.map((partnerId) => ({ partnerId, trusted: false, hivStatus: 'unknown' }));
      const conditions = [null, false, true];
      const activities = [];
      for (const condom of conditions)
        activities.push(await saveActivity({ at: SEX, solo, condom, participants }));
      if (deleted) await deletePartner(ids[0]);

      const { warnings, doxyWindows } = currentEvaluated().situation;
      for (const [index, condom] of conditions.entries()) {
        const own = ({ activityId }) => activityId === activities[index];
        expect({
          mix,
          condom,
          warning: warnings.find(own)?.kind ?? null,
          window: doxyWindows.some(own),
        }).toEqual({
          mix,
          condom,
          warning: exposure && prepCounts && raised ? (condom ? 'condom' : raised) : null,
          window: exposure && !hidden.includes('doxypep'),
        });
      }
      for (const id of activities) await deleteActivity(id);
    }
  },
);
