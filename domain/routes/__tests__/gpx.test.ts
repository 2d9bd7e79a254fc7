import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import * as fc from 'fast-check';

import { metresBetween } from '../../geo/point';
import { decodePath, encodePath } from '../../geo/polyline';
import { judge, START, startRoute } from '../../ride/__tests__/route';
import { gpxOf } from '../gpx';

const startedAt = Date.UTC(2027, 0, 8, 12);
const parse = (text: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');

const degrees = (most: number) =>
  fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((fine) => fine / 1e5);
const stretch = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 2 });

test('a GPX reader gets back every point, with the gaps still between the stretches', () => {
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 1 }), (paths) => {
      const file = parse(gpxOf({ line: paths.map(encodePath), startedAt }, 'Evening ride'));
      const stretches = paths.map((path) => path.map(({ lat, lng }) => [lng, lat]));
      expect(gpx(file).features).toMatchObject([
        {
          properties: { name: 'Evening ride' },
          geometry: { coordinates: paths.length === 1 ? stretches[0] : stretches },
        },
      ]);
      expect(file.getElementsByTagName('time')[0]?.textContent).toBe('2027-01-08T12:00:00.000Z');
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a GPX reader gets the time of each point, and so sees a stop', () => {
  const ride = judge(startRoute().ride(500).stand(120).ride(500).fixes);
  const { times } = gpx(parse(gpxOf(ride, 'Ride'))).features[0]!.properties!.coordinateProperties;
  const lateS = ride.line.flatMap(decodePath).map((place, index) => {
    const passedS = (Date.parse(times[index]) - startedAt) / 1000;
    return Math.abs(Math.round(passedS - metresBetween(START, place) / 5));
  });
  expect([...new Set(lateS)]).toEqual([0, 120]);
});

test.each([
  ['</name><trkseg><trkpt lat="1" lon="1"/></trkseg><name>'],
  ['Tom & Jerry &amp; "friends" &#60; ]]> <!-- <![CDATA['],
  ['🛴 جولة مسائية'],
  ['Ring\u0007ing', 'Ring ing'],
])('the name %j stays text', (...[name, read = name]) => {
  const file = parse(gpxOf({ line: ['??_ibE?'], startedAt }, name));
  expect(gpx(file).features).toMatchObject([{ properties: { name: read } }]);
  expect(file.getElementsByTagName('trkpt')).toHaveLength(2);
});
