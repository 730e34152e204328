import axios from 'axios';
import { z } from 'zod';

import { type Coordinates, formatDegrees } from '@/lib/coordinates';
import { ROUTE_TIMEOUT_MS, type RouteProvider, type RouteSummary } from '@/services/types';

// OSRM moves each coordinate to the nearest usable road, by default at any distance, so a position
// on a small island could get a mainland route.
const MAX_SNAP_DISTANCE_M = 1000;

// Ferry legs have no timetable in OSRM, so their durations would be too short.
const ROUTE_QUERY = `overview=false&radiuses=${MAX_SNAP_DISTANCE_M};${MAX_SNAP_DISTANCE_M}&exclude=ferry`;

const routeSchema = z.object({
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
});
const waypointSchema = z.object({ distance: z.number().max(MAX_SNAP_DISTANCE_M) });
const responseSchema = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([routeSchema], z.unknown()),
  waypoints: z.tuple([waypointSchema, waypointSchema]),
});

/** OSRM takes the longitude first. */
function formatWaypoint({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lon)},${formatDegrees(lat)}`;
}

async function fetchBody(url: string): Promise<unknown> {
  // axios's `timeout` becomes an idle timeout on iOS, so it does not bound the whole request.
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), ROUTE_TIMEOUT_MS);
  try {
    const response = await axios.get<unknown>(url, {
      signal: abortController.signal,
      timeout: ROUTE_TIMEOUT_MS,
      // By default both platforms send cookies, and cache responses on disk under their URL.
      withCredentials: false,
      headers: { 'Cache-Control': 'no-store' },
    });
    return response.data;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** `baseUrl` has no trailing slash. */
export function createOsrmRouteProvider(baseUrl: string): RouteProvider {
  async function estimate(from: Coordinates, to: Coordinates): Promise<RouteSummary> {
    const waypoints = `${formatWaypoint(from)};${formatWaypoint(to)}`;
    const body = await fetchBody(`${baseUrl}/route/v1/driving/${waypoints}?${ROUTE_QUERY}`);
    const [route] = responseSchema.parse(body).routes;
    return { distanceM: Math.round(route.distance), durationS: Math.round(route.duration) };
  }

  return { estimate };
}
