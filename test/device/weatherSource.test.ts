import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpWeatherSource } from '@/device/weatherSource';

const HOUR = { time: '2026-09-07T08:00:00Z', tempC: 12.5, precipProb: 50, code: 61 };
const CAMPUS = { lat: 51.524559, lng: -0.13404 };

let server: Server;
let requestedUrls: string[];

async function startServer(listener: RequestListener) {
  requestedUrls = [];
  server = createServer((request, response) => {
    requestedUrls.push(request.url!);
    listener(request, response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/forecast`;
}

function serveText(body: string, status = 200) {
  return startServer((_request, response) => response.writeHead(status).end(body));
}

function serveHours(hours: unknown[]) {
  return serveText(JSON.stringify({ hours }));
}

function fetchHours(url: string, coordinates = CAMPUS, signal = new AbortController().signal) {
  return createHttpWeatherSource(url).fetchHours(coordinates, signal);
}

afterEach(async () => {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
});

test('returns the hours of a valid reply, without unknown keys', async () => {
  const url = await serveHours([{ ...HOUR, windKph: 9 }]);
  expect(await fetchHours(url)).toEqual([HOUR]);
});

test('accepts a time with a UTC offset', async () => {
  const url = await serveHours([{ ...HOUR, time: '2026-09-07T09:00:00+01:00' }]);
  expect(await fetchHours(url)).toMatchObject([{ time: '2026-09-07T09:00:00+01:00' }]);
});

test('sends the coordinates rounded to two decimals', async () => {
  await fetchHours(await serveHours([HOUR]));
  expect(requestedUrls).toEqual(['/forecast?lat=51.52&lng=-0.13']);
});

test('sends a coordinate that rounds to zero without a sign', async () => {
  await fetchHours(await serveHours([HOUR]), { lat: 0, lng: -0.001 });
  expect(requestedUrls).toEqual(['/forecast?lat=0.00&lng=0.00']);
});

test('keeps the query of the configured address', async () => {
  await fetchHours(`${await serveHours([HOUR])}?days=2`);
  expect(requestedUrls).toEqual(['/forecast?days=2&lat=51.52&lng=-0.13']);
});

test('rejects when the signal aborts a slow request', async () => {
  const controller = new AbortController();
  const url = await startServer(() => controller.abort());
  await expect(fetchHours(url, CAMPUS, controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('rejects a refusal, even with a valid body', async () => {
  const url = await serveText(JSON.stringify({ hours: [HOUR] }), 503);
  await expect(fetchHours(url)).rejects.toThrow('status 503');
});

test('rejects when the server drops the connection', async () => {
  const url = await startServer((request) => request.socket.destroy());
  await expect(fetchHours(url)).rejects.toMatchObject({ name: 'TypeError' });
});

test.each([
  ['an empty body', ''],
  ['a login page', '<html>Sign in to the campus network</html>'],
  ['truncated JSON', '{"hours":[{"time":'],
])('rejects %s', async (_description, body) => {
  await expect(fetchHours(await serveText(body))).rejects.toMatchObject({ name: 'SyntaxError' });
});

test.each([
  ['no hours', []],
  ['a time without an offset', [{ ...HOUR, time: '2026-09-07T08:00:00' }]],
  ['a temperature as text', [{ ...HOUR, tempC: '12' }]],
  ['a temperature in kelvin', [{ ...HOUR, tempC: 285 }]],
  ['a probability above 100', [{ ...HOUR, precipProb: 101 }]],
  ['a code that is not a WMO code', [{ ...HOUR, code: 500 }]],
])('rejects a reply with %s', async (_description, hours) => {
  await expect(fetchHours(await serveHours(hours))).rejects.toMatchObject({ name: 'ZodError' });
});
