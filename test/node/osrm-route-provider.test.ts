import { setImmediate as flushPromises } from 'node:timers/promises';

import axios from 'axios';
import { ZodError } from 'zod';

import { createOsrmRouteProvider } from '@/services/device/osrm-route-provider';
import type { RouteSummary } from '@/services/types';

import {
  type FakeRoutingResponse,
  type FakeRoutingServer,
  startFakeRoutingServer,
} from '../support/fake-routing-server';

const FROM = { lat: 45.4642035, lon: 9.189982 };
const TO = { lat: 45.4589, lon: 9.1954 };
const ROUTE_BODY = {
  code: 'Ok',
  routes: [{ distance: 1234.6, duration: 245.3, weight: 251.2 }],
  waypoints: [{ distance: 4.2 }, { distance: 31.9 }],
};
const ROUTE_RESPONSE = { statusCode: 200, body: ROUTE_BODY };

let server: FakeRoutingServer;

async function requestEstimate(response: FakeRoutingResponse): Promise<RouteSummary> {
  server = await startFakeRoutingServer(response);
  return createOsrmRouteProvider(server.url).estimate(FROM, TO);
}

beforeAll(() => {
  // In Node, axios would send loopback requests to a proxy named in the environment.
  axios.defaults.proxy = false;
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

describe('request', () => {
  it('holds only the two coordinates, longitude first, and the route options', async () => {
    await requestEstimate(ROUTE_RESPONSE);

    expect(server.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /route/v1/driving/9.18998,45.46420;9.19540,45.45890' +
        '?overview=false&radiuses=1000;1000&exclude=ferry',
    ]);
  });

  it('forbids caching', async () => {
    await requestEstimate(ROUTE_RESPONSE);

    expect(server.requests[0]?.headers['cache-control']).toBe('no-store');
  });

  // Node has no cookie store, so the server cannot observe this option.
  it('disables cookies', async () => {
    const get = jest.spyOn(axios, 'get');

    await requestEstimate(ROUTE_RESPONSE);

    expect(get.mock.lastCall?.[1]).toMatchObject({ withCredentials: false });
  });

  it('is not retried after a failure', async () => {
    await expect(requestEstimate({ statusCode: 500, body: '' })).rejects.toThrow();

    expect(server.requests).toHaveLength(1);
  });
});

describe('response', () => {
  it('is rounded to whole metres and seconds', async () => {
    await expect(requestEstimate(ROUTE_RESPONSE)).resolves.toEqual({
      distanceM: 1235,
      durationS: 245,
    });
  });

  it.each([
    { statusCode: 500, body: 'Internal Server Error' },
    { statusCode: 400, body: { code: 'NoRoute', message: 'Impossible route between points' } },
  ])('is rejected with status $statusCode', async (response) => {
    await expect(requestEstimate(response)).rejects.toMatchObject({ status: response.statusCode });
  });

  it.each([
    ['invalid JSON', '{"code":"Ok","routes":['],
    ['an empty body', ''],
    ['an error code', { ...ROUTE_BODY, code: 'NoRoute' }],
    ['no route', { ...ROUTE_BODY, routes: [] }],
    ['a string distance', { ...ROUTE_BODY, routes: [{ distance: '1234', duration: 245 }] }],
    ['a negative duration', { ...ROUTE_BODY, routes: [{ distance: 1234, duration: -1 }] }],
    ['no waypoints', { ...ROUTE_BODY, waypoints: undefined }],
    ['a distant origin', { ...ROUTE_BODY, waypoints: [{ distance: 1001 }, { distance: 5 }] }],
    ['a distant destination', { ...ROUTE_BODY, waypoints: [{ distance: 5 }, { distance: 1001 }] }],
  ])('is rejected with status 200 and %s', async (_description, body) => {
    await expect(requestEstimate({ statusCode: 200, body })).rejects.toBeInstanceOf(ZodError);
  });
});

describe('connection', () => {
  it('rejects when it is refused', async () => {
    server = await startFakeRoutingServer(ROUTE_RESPONSE);
    await server.close();

    await expect(createOsrmRouteProvider(server.url).estimate(FROM, TO)).rejects.toMatchObject({
      code: 'ECONNREFUSED',
    });
  });

  it('is aborted after 8 s without a response', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    server = await startFakeRoutingServer('hang');
    const onRejected = jest.fn();
    createOsrmRouteProvider(server.url).estimate(FROM, TO).catch(onRejected);
    await server.waitForRequest();

    jest.advanceTimersByTime(7_999);
    await flushPromises();
    expect(onRejected).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    await flushPromises();
    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'ERR_CANCELED' }));
  });
});
