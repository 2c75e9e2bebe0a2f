import fc from 'fast-check';
import { HOUR } from '@/constants/time';
import { saveActivity } from '@/store/activities';
import { saveIntake } from '@/store/intakes';
import { saveMedication } from '@/store/medications';
import { deletePartner, savePartner } from '@/store/partners';
import { PARTNER_HIV_STATUSES } from '@/types/diary';
import { freshInstall, openAppAt } from '../support/device';
import { holds } from '../support/property';

const START = Date.parse('2027-03-20T07:00:00+01:00');
const HOURS = 9 * 24;
const hour = fc.integer({ min: 0, max: HOURS });
const who = fc.nat(2);

const world = fc.record({
  zone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kolkata'),
  prep: fc.record({
    mode: fc.constantFrom('on_demand', 'on_demand', 'daily'),
    pillsAfterSex: fc.constantFrom(2, 7),
    alreadyTaking: fc.boolean(),
  }),
  partners: fc.array(
    fc.record({ trusted: fc.boolean(), hivStatus: fc.constantFrom(...PARTNER_HIV_STATUSES) }),
    { minLength: 3, maxLength: 3 },
  ),
  pills: fc.uniqueArray(
    fc.record({
      hour,
      medication: fc.constantFrom('prep', 'prep', 'prep', 'doxypep'),
      pills: fc.constantFrom(1, 2),
    }),
    {
      minLength: 3,
      maxLength: 12,
      selector: (pill) => pill.hour,
    },
  ),
  activities: fc.uniqueArray(
    fc.record({ hour, with: fc.uniqueArray(who), condom: fc.constantFrom(null, false, true) }),
    {
      minLength: 2,
      maxLength: 6,
      selector: (activity) => activity.hour,
    },
  ),
  hoursLater: fc.constantFrom(0, 0, 20, 100),
});

const partnerDraft = (partner) => ({ name: 'Partner', gender: 'undisclosed', info: null, ...partner });
const person = (partnerId) => ({ partnerId, trusted: false, hivStatus: 'unknown' });

/** Enters a world through the commands. `reorder` changes the order of entry. */
const enter = async (
  { zone, prep, partners, pills, activities, hoursLater },
  reorder = (entries) => entries,
) => {
  await freshInstall(START, zone);
  await saveMedication('prep', prep);
  await saveMedication('doxypep', {});
  const now = START + (HOURS + hoursLater) * HOUR;
  await openAppAt(now);
  const ids = [];
  for (const partner of partners) ids.push(await savePartner(partnerDraft(partner)));
  const entries = [
    ...pills.map((pill) => () => saveIntake({ ...pill, takenAt: START + pill.hour * HOUR })),
    ...activities.map(
      ({ hour: at, solo = false, condom, with: indexes }) =>
        () =>
          saveActivity({
            at: START + at * HOUR,
            solo,
            condom,
            participants: indexes.map((index) => person(ids[index] ?? null)),
          }),
    ),
  ];
  for (const entry of reorder(entries)) await entry();

  /** What the user is told, with activities named by their time. */
  const told = async () => {
    const { situation } = await openAppAt(now);
    return {
      warnings: [
        ...situation.warnings.map(({ kind, activityAt }) => `${kind} ${activityAt}`),
        ...situation.doxyWindows.map(({ activityAt }) => `window ${activityAt}`),
      ],
      undetectable: situation.warnings.map(({ undetectable }) => undetectable),
      owed: situation.course?.owed ?? [],
      protection: situation.protection,
    };
  };
  return { ids, told };
};
const toldIn = async (...args) => (await enter(...args)).told();

test('adding an untrusted partner never removes a warning', () =>
  holds(fc.tuple(world, fc.nat()), async ([base, pick]) => {
    const before = await toldIn(base);
    const activities = base.activities.map((one, index) =>
      index === pick % base.activities.length ? { ...one, with: [...one.with, 3] } : one,
    );
    const after = await toldIn({
      ...base,
      activities,
      partners: [...base.partners, { trusted: false, hivStatus: 'unknown' }],
    });
    expect(after.warnings).toEqual(expect.arrayContaining(before.warnings));
    expect(after.owed.length).toBeGreaterThanOrEqual(before.owed.length);
  }));

test('trusting a partner never adds a warning', () =>
  holds(fc.tuple(world, who), async ([base, index]) => {
    const { ids, told } = await enter(base);
    const before = await told();
    await savePartner(partnerDraft({ ...base.partners[index], id: ids[index], trusted: true }));
    const after = await told();
    expect(before.warnings).toEqual(expect.arrayContaining(after.warnings));
    expect(after.protection).toEqual(before.protection);
  }));

test('deleting a partner changes no warning', () =>
  holds(fc.tuple(world, who), async ([base, index]) => {
    const { ids, told } = await enter(base);
    const before = await told();
    await deletePartner(ids[index]);
    expect(await told()).toEqual(before);
  }));

test('exempt activities change nothing', () =>
  holds(
    fc.tuple(world, fc.array(fc.record({ hour, solo: fc.boolean() }), { minLength: 1, maxLength: 4 })),
    async ([base, exempt]) => {
      const partners = [...base.partners, { trusted: true, hivStatus: 'positive' }];
      const activities = [...base.activities, ...exempt.map((one) => ({ ...one, with: [3], condom: false }))];
      expect(await toldIn({ ...base, partners, activities })).toEqual(await toldIn(base));
    },
  ));

test('the order in which on-demand pills and activities were entered does not matter', () =>
  holds(fc.tuple(world, fc.array(fc.nat(), { minLength: 18, maxLength: 18 })), async ([any, ranks]) => {
    const base = { ...any, prep: { ...any.prep, mode: 'on_demand' } };
    const shuffle = (entries) =>
      [...entries].sort((a, b) => ranks[entries.indexOf(a)] - ranks[entries.indexOf(b)]);
    expect(await toldIn(base, shuffle)).toEqual(await toldIn(base));
  }));

test('on-demand PrEP is never "protected" without a loading dose 2 hours old and a pill in the last 48', () =>
  holds(world, async (any) => {
    const base = { ...any, prep: { ...any.prep, mode: 'on_demand' } };
    const ages = base.pills
      .filter(({ medication }) => medication === 'prep')
      .map((pill) => ({ ...pill, age: HOURS + base.hoursLater - pill.hour }));
    const possible =
      ages.some(({ pills, age }) => pills === 2 && age >= 2) && ages.some(({ age }) => age < 48);
    expect((await toldIn(base)).protection.state !== 'protected' || possible).toBe(true);
  }));
