import { parse } from 'papaparse';
import { dayFromIso } from '@/rules/time';
import { saveActivity } from '@/store/activities';
import { confirmDose } from '@/store/intakes';
import { confirmIdentity } from '@/store/lock';
import { hideMedication, saveMedication } from '@/store/medications';
import { saveOffice } from '@/store/offices';
import { savePartner } from '@/store/partners';
import { sendReport } from '@/store/report';
import { freshInstall, openAppAt } from '../support/device';
import { book, lab, result } from '../support/health';

const mockShared = [];
const mockFiles = new Map();
jest.mock('@/store/lock', () => ({ confirmIdentity: jest.fn(async () => true) }));
jest.mock('@/services/sharing', () => ({
  shareFile: async (name, type, [bytes]) =>
    mockShared.push({ name, type, text: Buffer.from(bytes).toString() }),
}));
// This printer's "PDF" is the page that it was given.
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => {
    mockFiles.set('printed.pdf', html);
    return { uri: 'printed.pdf' };
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => Buffer.from(mockFiles.get(uri)), delete: () => mockFiles.delete(uri) };
  },
}));

const made = async (as, first = '2027-01-01', last = '2027-12-31', withHidden = false) => {
  await sendReport({ first: dayFromIso(first), last: dayFromIso(last), withHidden }, as);
  return mockShared.pop().text;
};
const cells = async (...period) => parse(await made('csv', ...period)).data;

beforeEach(async () => {
  await freshInstall();
  await saveMedication('art', { name: 'Biktarvy', times: [540], pillsLeft: 30 });
  for (const day of ['01', '02', '05', '07', '08']) {
    await openAppAt(`2027-03-${day}T09:00+01:00`);
    await confirmDose({ medication: 'art', source: 'app' });
  }
  await book('2027-03-02T00:10+01:00', {
    status: 'done',
    notes: 'Came with Robin',
    officeId: await saveOffice({
      name: 'Checkpoint',
      place: { label: 'Hermannplatz', coordinates: '52.48, 13.42' },
    }),
    labs: [lab('viral_load', 20, true), lab('cd4', 1200)],
    results: [result('syphilis', 'negative')],
  });
});

test('the CSV has the regimen, adherence, missed days, labs and results', async () => {
  expect(await cells()).toEqual([
    ['Section', 'Date', 'Item', 'Value', 'Unit'],
    ['Clinic report', '2027-03-01', 'From', '', ''],
    ['Clinic report', '2027-03-08', 'To', '', ''],
    ['ART', '', 'Medicine', 'Biktarvy', ''],
    ['ART', '', 'Current schedule', 'Daily at 09:00, 1 pill a dose', ''],
    ['ART', '', 'Doses logged', '5', ''],
    ['ART', '', 'Adherence', '63% (5 of 8 days)', ''],
    ['ART', '', 'Missed days', '3', ''],
    ['ART', '2027-03-03', 'Missed day', '', ''],
    ['ART', '2027-03-04', 'Missed day', '', ''],
    ['ART', '2027-03-06', 'Missed day', '', ''],
    ['Lab values', '2027-03-02', 'Viral load', '<20', 'copies/mL'],
    ['Lab values', '2027-03-02', 'CD4', '1200', 'cells/µL'],
    ['Results', '2027-03-02', 'Syphilis', 'Negative', ''],
  ]);
});

test('the PDF has the same, and its temporary file is removed', async () => {
  const html = await made('pdf');
  for (const text of [
    'Biktarvy',
    '63% (5 of 8 days)',
    '3 Mar 2027 to 4 Mar 2027; 6 Mar 2027',
    '&#60;20 copies/mL',
    'Syphilis',
  ])
    expect(html).toContain(text);
  expect(mockFiles.size).toBe(0);
});

test('the period is in local days, both ends included', async () => {
  expect(await made('csv', '2027-03-02', '2027-03-03')).toMatch(/50% \(1 of 2 days\).*Syphilis/s);
  expect(await made('csv', '2027-03-01', '2027-03-01')).not.toMatch(/Syphilis|Viral|Missed day,/);
});

test('days that were only stated as taken are declared', async () => {
  await saveMedication('art', { trackFrom: { day: dayFromIso('2027-02-19'), earlierDaysTaken: true } });
  expect(await cells()).toContainEqual(['ART', '', 'Days stated as taken, not logged', '10', '']);
});

test('a hidden medication is left out unless it is asked for', async () => {
  await hideMedication('art');
  expect(await made('csv')).not.toContain('Biktarvy');
  expect(await made('csv', '2027-01-01', '2027-12-31', true)).toContain('Biktarvy');
});

test.each(['pdf', 'csv'])('the %s never has partners, activities, places or notes', async (as) => {
  const before = await made(as);
  const partner = { trusted: false, hivStatus: 'unknown' };
  const partnerId = await savePartner({ ...partner, name: 'Robin', gender: 'man', info: null });
  await saveActivity({
    at: Date.parse('2027-03-04T22:00+01:00'),
    solo: false,
    participants: [{ ...partner, partnerId }],
  });
  expect(await made(as)).toBe(before);
  expect(before).not.toMatch(/Robin|Checkpoint|Hermannplatz|52\.48/);
});

test('typed text stays text', async () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'];
  const others = ['<b>bold</b> & "quoted", too', '$t(common.yes) {{name}}'];
  await saveMedication('art', { name: '<img src=x>' });
  await book('2027-03-07T09:00+01:00', {
    results: [...formulas, ...others].map((text) => result(text, 'other', text)),
  });

  const expected = [...formulas.map((text) => `'${text}`), ...others];
  expect((await cells()).slice(-expected.length).map((row) => row.slice(2, 4))).toEqual(
    expected.map((text) => [text, text]),
  );
  const html = await made('pdf');
  expect(html).not.toMatch(/<img|<b>/);
  expect(html).toContain('&#60;b&#62;bold&#60;/b&#62; &#38; &#34;quoted&#34;, too');
});

test('nothing leaves the app when the user does not pass the lock', async () => {
  confirmIdentity.mockResolvedValueOnce(false);
  await sendReport({ first: 0, last: 99_999, withHidden: false }, 'pdf');
  expect(mockShared).toEqual([]);
});
