import { themeFor } from '@/theme';
import { ACCENTS } from '@/types/preferences';

/** WCAG 2's relative luminance of #RRGGBB. */
const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (a, b) => {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
};

const SURFACES = ['page', 'panel', 'card'];
const GROUNDS = [...SURFACES, 'accentTint', 'goodTint', 'cautionTint', 'dangerTint'];
const INKS = ['text', 'muted', 'accent', 'good', 'caution', 'danger'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground, 4.5])),
  ...SURFACES.map((ground) => ['outline', ground, 3]),
  ['onAccent', 'accent', 4.5],
  // The snackbar, plain and failed.
  ['page', 'text', 4.5],
  ['page', 'danger', 4.5],
];

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

describe.each(['light', 'dark'])('in %s', (scheme) => {
  test.each(ACCENTS)('with the %s accent, text reaches 4.5:1 and outlines 3:1 on every ground', (accent) => {
    const { colors } = themeFor(scheme, accent, 'normal');
    expect(PAIRS.filter(([ink, ground, least]) => !(contrast(colors[ink], colors[ground]) >= least))).toEqual(
      [],
    );
  });
});
