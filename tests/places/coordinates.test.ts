import fc from 'fast-check';
import { coordinatesText, parseCoordinates } from '@/rules/coordinates';

const BERLIN = { lat: 52.52, lon: 13.4 };
const RIO = { lat: -22.9, lon: -43.2 };

test.each([
  ['52.52, 13.40', BERLIN],
  ['52,52; 13,40', BERLIN],
  ['52.52 N 13.40 E', BERLIN],
  ['  52.52   13.40\n', BERLIN],
  ['52.52,13.40', BERLIN],
  ['52.52\t13.40', BERLIN],
  ['52.52 / 13.40', BERLIN],
  ['52,52 13,40', BERLIN],
  ['52,52, 13,40', BERLIN],
  ['52,52,13,40', BERLIN],
  ['(52.5200000, 13.4000000)', BERLIN],
  ['+52.52 +13.40', BERLIN],
  ['52.52°, 13.40°', BERLIN],
  ['52.52000° N, 13.40000° E', BERLIN],
  ['52,52° n, 13,40° e', BERLIN],
  ['52.52N13.40E', BERLIN],
  ['N 52.52, E 13.40', BERLIN],
  ['13.40 E 52.52 N', BERLIN],
  [`52°31'12.0"N 13°24'00.0"E`, BERLIN],
  ['52° 31′ 12″ N, 13° 24′ 0″ E', BERLIN],
  ['52º31’12”N 13º24’00”E', BERLIN],
  [`52°31'12" 13°24'0"`, BERLIN],
  ['52 31 12 N 13 24 0 E', BERLIN],
  ['N 52° 31.200 E 013° 24.000', BERLIN],
  ['lat: 52.52, lng: 13.40', BERLIN],
  ['{"longitude": 13.4, "latitude": 52.52}', BERLIN],
  ['５２．５２，１３．４０', BERLIN],
  ['\u200e52.52, \u200e13.40', BERLIN],
  ['geo:52.52,13.40?z=15', BERLIN],
  ['geo:0,0?q=52.52,13.40(Home)', BERLIN],
  ['https://www.google.com/maps/@52.52,13.4,15z', BERLIN],
  ['https://www.google.com/maps/place/X/@52.6,13.1,15z/data=!3d52.52!4d13.4', BERLIN],
  ['Meet here https://maps.google.com/?q=52.52%2C13.40', BERLIN],
  ['https://maps.apple.com/?ll=52.52,13.40&q=Pin', BERLIN],
  ['https://www.openstreetmap.org/#map=15/52.52/13.40', BERLIN],
  ['https://www.openstreetmap.org/?mlat=52.52&mlon=13.40#map=9/50/10', BERLIN],
  ['-22.9, -43.2', RIO],
  ['−22,9; −43,2', RIO],
  ['22.9 S 43.2 W', RIO],
  [`-22°54', -43°12'`, RIO],
  ['52, 13', { lat: 52, lon: 13 }],
  ['0 S 0 W', { lat: 0, lon: 0 }],
  ['-90, 180', { lat: -90, lon: 180 }],
])('reads %j', (text, point) => expect(parseCoordinates(text)).toEqual(point));

test.each([
  ['52,13', 'ambiguous'],
  ['52,52,13', 'ambiguous'],
  ['52° 31', 'ambiguous'],
  ['-52.52 N 13.40 E', 'ambiguous'],
  ['52.52 N 13.40 S', 'ambiguous'],
  ['lat 22.9 S, lon 43.2 W', 'ambiguous'],
  ['139.69, 35.68', 'outOfRange'],
  ['52.52, 181', 'outOfRange'],
  ['', 'unreadable'],
  ['52.52', 'unreadable'],
  ['52.52 N 13.40', 'unreadable'],
  ['52.52, 13.40, 34', 'unreadable'],
  [`52°61'N 13°24'E`, 'unreadable'],
  ['52.5 31 N 13 24 E', 'unreadable'],
  ['Berlin', 'unreadable'],
  ['Sauna', 'unreadable'],
  ['https://maps.app.goo.gl/AbCd123', 'linkWithoutPoint'],
  ['geo:0,0?q=Berlin', 'linkWithoutPoint'],
])('refuses %j as %s', (text, problem) => expect(parseCoordinates(text)).toBe(problem));

test('any point survives being written and read, with either decimal mark', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (point) => {
      const text = coordinatesText(point);
      expect(parseCoordinates(text)).toEqual({ ...point });
      expect(parseCoordinates(text.replaceAll('.', ','))).toEqual({ ...point });
    }),
    { seed: 1 },
  );
});
