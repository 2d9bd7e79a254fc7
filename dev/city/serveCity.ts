import type { IncomingMessage, ServerResponse } from 'node:http';

import { z } from 'zod';

import { CITY_TILES } from './chicago';
import { cityStreets } from './cityStreets';
import { placeSchema, routeKmSchema } from './inputs';
import { overviewTile } from './overview';
import { findRoute, NoStreetNearby } from './route';
import { EMPTY_TILE, streetTile } from './tiles';

interface Reply {
  readonly status: number;
  readonly type: string;
  readonly body: string | Uint8Array;
}

const TILE_PATH = /^\/city\/tiles\/(\d{1,2})\/(\d{1,8})\/(\d{1,8})\.mvt$/;
const routeQuerySchema = placeSchema.extend({ km: routeKmSchema, seed: z.int32().default(1) });

const refusal = (status: number, body: string): Reply => ({
  status,
  type: 'text/plain; charset=utf-8',
  body,
});

function tileAt(zoom: number, x: number, y: number): Uint8Array {
  if (zoom === CITY_TILES.zoom) return streetTile(x, y);
  return zoom < CITY_TILES.zoom ? overviewTile(zoom, x, y) : EMPTY_TILE;
}

function routeReply(query: URLSearchParams): Reply {
  const numbers = [...query].map(([name, text]) => [name, text.trim() ? Number(text) : NaN]);
  const wish = routeQuerySchema.safeParse(Object.fromEntries(numbers));
  if (!wish.success) return refusal(400, z.prettifyError(wish.error));
  const { km, seed, ...from } = wish.data;
  try {
    const route = findRoute(cityStreets(), { from, km, seed });
    return { status: 200, type: 'application/json', body: JSON.stringify(route) };
  } catch (error) {
    if (error instanceof NoStreetNearby) return refusal(422, error.message);
    throw error;
  }
}

function replyTo({ pathname, searchParams }: URL): Reply {
  if (pathname === '/city/route') return routeReply(searchParams);
  const tile = TILE_PATH.exec(pathname);
  if (!tile) return refusal(404, `Nothing is served at ${pathname}.`);
  const body = tileAt(Number(tile[1]), Number(tile[2]), Number(tile[3]));
  return { status: 200, type: 'application/vnd.mapbox-vector-tile', body };
}

/**
 * Answers `/city/tiles/{z}/{x}/{y}.mvt` and `/city/route?lat&lng&km&seed`.
 * False if the request is not for the city.
 */
export async function serveCity(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<boolean> {
  if (!request.url?.startsWith('/city/')) return false;
  const { status, type, body } = replyTo(new URL(request.url, 'http://localhost'));
  response.writeHead(status, { 'Content-Type': type, 'Access-Control-Allow-Origin': '*' });
  response.end(body);
  return true;
}
