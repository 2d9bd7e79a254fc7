import XMLBuilder from 'fast-xml-builder';

import { decodePath } from '../geo/polyline';
import type { RideFigures } from '../ride/ride';
import { tidyProse } from '../text';

export const GPX_TYPE = 'application/gpx+xml';

/** The whole line, a segment for each stretch. A stored line has no time for each point. */
export function gpxOf(
  { line, startedAt }: Pick<RideFigures, 'line' | 'startedAt'>,
  title: string,
): string {
  // XML has no way to write most control characters.
  const name = tidyProse(title);
  const trkseg = line.map((path) => ({
    trkpt: decodePath(path).map(({ lat, lng }) => ({ '@_lat': lat, '@_lon': lng })),
  }));
  return new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': 'Voltflock',
      metadata: { name, time: new Date(startedAt).toISOString() },
      trk: { name, trkseg },
    },
  });
}
