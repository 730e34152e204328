import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useAppStore } from '@/hooks/use-app-store';
import type { Facility } from '@/lib/catalog';
import { getDistanceKm } from '@/lib/distance';
import { findNearestFacilities } from '@/lib/facility-search';
import type { PositionFix } from '@/lib/position-fix';
import { runWithTimeout } from '@/lib/timeout';
import { useServices, useStores } from '@/providers/services-provider';
import { ROUTE_TIMEOUT_MS, type RouteSummary } from '@/services/types';

/** The iOS connectivity check can take 5 s. */
const NETWORK_CHECK_TIMEOUT_MS = 6_000;
/** Farther than this from where it was requested, an estimate describes another trip. */
const MAX_ORIGIN_DRIFT_KM = 0.5;

const routeSummarySchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
});

type RouteEstimate =
  { status: 'off' | 'loading' | 'unavailable' } | ({ status: 'ok' } & RouteSummary);

type Trip = { origin: PositionFix; facility: Facility };

function getTripToNearest(origin: PositionFix): Trip | null {
  const match = findNearestFacilities(origin).nearestMatches[0];
  return match ? { origin, facility: match.facility } : null;
}

function isSameTrip(first: Trip, second: Trip): boolean {
  return (
    first.facility.id === second.facility.id &&
    getDistanceKm(first.origin, second.origin) <= MAX_ORIGIN_DRIFT_KM
  );
}

/**
 * The road estimate to the nearest facility, requested once each time `isLocating` ends.
 * It is a mutation because, unlike a query, that never reruns on focus, reconnect or a new `fix`.
 */
export function useRouteEstimate(fix: PositionFix, isLocating: boolean): RouteEstimate {
  const { routeProvider, network } = useServices();
  const { settings } = useStores();
  const isEnabled = useAppStore('settings', (state) => state.routeEstimateEnabled);

  async function fetchEstimate({ origin, facility }: Trip): Promise<RouteSummary | null> {
    if (routeProvider === null || origin.coverage !== 'inside') return null;
    const isOnline = await runWithTimeout(network.isOnline, NETWORK_CHECK_TIMEOUT_MS);
    // The user may have withdrawn consent during the connectivity check.
    if (isOnline !== true || !settings.getState().routeEstimateEnabled) return null;
    const from = { lat: origin.lat, lon: origin.lon };
    const to = { lat: facility.lat, lon: facility.lon };
    const summary = await runWithTimeout(() => routeProvider.estimate(from, to), ROUTE_TIMEOUT_MS);
    return routeSummarySchema.parse(summary);
  }

  const request = useMutation({
    mutationFn: fetchEstimate,
    // The default mode would queue the request while offline and send it on reconnect.
    networkMode: 'always',
    gcTime: 0,
  });
  const trip = isEnabled && routeProvider !== null ? getTripToNearest(fix) : null;

  const requestEstimate = useEffectEvent(() => {
    if (trip) request.mutate(trip);
  });
  useEffect(() => {
    if (!isLocating) requestEstimate();
  }, [isLocating]);

  if (trip === null) return { status: 'off' };
  if (isLocating || request.isPending) return { status: 'loading' };
  if (request.data && isSameTrip(request.variables, trip)) return { status: 'ok', ...request.data };
  return { status: 'unavailable' };
}
