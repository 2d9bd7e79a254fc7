import XMLBuilder from 'fast-xml-builder';

import { decodePath } from '../geo/polyline';
import type { RideFigures } from '../ride/ride';
import { decodeTimes } from '../ride/storedLine';
import { tidyProse } from '../text';

export const GPX_TYPE = 'application/gpx+xml';

const stamp = (at: number): string => new Date(at).toISOString();

/** The whole line, a segment for each stretch. */
export function gpxOf(
  { line, times = [], startedAt }: Pick<RideFigures, 'line' | 'times' | 'startedAt'>,
  title: string,
): string {
  // XML has no way to write most control characters.
  const name = tidyProse(title);
  const trkseg = line.map((path, segment) => {
    const passedAt = decodeTimes(times[segment] ?? '', startedAt).map(stamp);
    return {
      trkpt: decodePath(path).map(({ lat, lng }, index) => ({
        '@_lat': lat,
        '@_lon': lng,
        time: passedAt[index],
      })),
    };
  });
  return new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': 'Voltflock',
      metadata: { name, time: stamp(startedAt) },
      trk: { name, trkseg },
    },
  });
}
