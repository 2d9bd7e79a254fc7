import { type ReactElement, useState } from 'react';

import { frame, project } from '@/domain/geo/mercator';
import { decodePath } from '@/domain/geo/polyline';
import { typePrice } from '@/domain/market/price';
import type { Media } from '@/domain/media/media';
import type { Track } from '@/domain/routes/track';
import type { Exhibit } from '@/domain/trust/moderation';

const SKETCH = { side: 100, room: { width: 84, height: 84 }, closestZoom: 20 };

function LineSketch({ track }: { readonly track: Track }): ReactElement | null {
  const { side, room, closestZoom } = SKETCH;
  const paths = track.line.map(decodePath);
  const framing = frame(paths.flat(), room, closestZoom);
  if (!framing) return null;

  const spots = paths.map((path) => path.map((place) => project(place, framing)));
  return (
    <svg
      role="img"
      aria-label={`A line of ${track.distanceKm} km`}
      viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}
    >
      <path d={spots.map((path) => `M${path.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('')} />
    </svg>
  );
}

function Upload({ kind, url, cardUrl, alt }: Media): ReactElement {
  const [isGone, setGone] = useState(false);
  const giveUp = (): void => setGone(true);
  if (isGone) return <small className="gone">This file is deleted or can’t be loaded.</small>;
  if (kind === 'video')
    return <video src={url} poster={cardUrl} preload="none" controls onError={giveUp} />;
  return (
    <a href={url} target="_blank" rel="noreferrer">
      <img src={cardUrl} alt={alt || 'Reported photo'} loading="lazy" onError={giveUp} />
    </a>
  );
}

interface Props {
  readonly caption: string | false;
  readonly exhibit: Exhibit;
}

export function ExhibitView({ caption, exhibit }: Props): ReactElement {
  const { title, price, text, media, track } = exhibit;
  const described = media.map(({ alt }) => alt).filter(Boolean);
  return (
    <figure className="exhibit">
      {caption && <figcaption className="caption">{caption}</figcaption>}
      {title && <p className="words strong">{title}</p>}
      {price && <p className="second">{`${typePrice(price, '.')} ${price.currency}`}</p>}
      {text && <p className="words">{text}</p>}
      {(media.length > 0 || track) && (
        <div className="tiles">
          {media.map((one) => (
            <Upload key={one.url} {...one} />
          ))}
          {track && <LineSketch track={track} />}
        </div>
      )}
      {described.length > 0 && (
        <small className="words">Described as: {described.join(' · ')}</small>
      )}
      {!(title || text || track || media.length > 0) && <small>It has no words or pictures.</small>}
    </figure>
  );
}
