/** @jest-environment node */
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { chromiumLaunchOptions } from '../chromium';
import { PRINT_ROUTE } from '../routes';
import { serveExport } from '../serveExport';

let server;
beforeAll(async () => {
  server = await serveExport();
});
afterAll(() => server.close());

async function print(html, headers = { origin: server.url }) {
  const sent = request(server.url + PRINT_ROUTE, { method: 'POST', headers }).end(html);
  const [response] = await once(sent, 'response');
  return { status: response.statusCode, body: await text(response) };
}

test("the app's own page gets a PDF on the paper that it asks for", async () => {
  const { status, body } = await print('<style>@page { size: 612pt 792pt }</style>Hello');
  expect(status).toBe(200);
  expect(body).toMatch(/^%PDF.*\/MediaBox \[0 0 612 792\]/s);
});

test.each([
  ['no page', {}],
  ['a page on another port', { origin: 'http://localhost:1' }],
  ['a name pointed at loopback', { origin: 'http://site.test:80', host: 'site.test:80' }],
])('a request from %s is refused', async (_, headers) => {
  expect((await print('Hello', headers)).status).toBe(403);
});

test('an oversized page is refused', async () => {
  expect((await print('x'.repeat(5_000_000))).status).toBe(413);
});

test('the page runs no script and loads nothing', async () => {
  const onRequest = jest.fn((_, response) => response.end());
  const imageServer = createServer(onRequest).listen(0, '127.0.0.1');
  await once(imageServer, 'listening');

  const { body } = await print(`
    <title>Untouched</title><script>document.title = 'Scripted'</script>
    <img src="http://127.0.0.1:${imageServer.address().port}/pixel.png">`);
  imageServer.close();

  expect(body).toContain('/Title (Untouched)');
  expect(onRequest).not.toHaveBeenCalled();
});

test('a missing browser gets a sentence that names the setting', () => {
  expect(() => chromiumLaunchOptions({ CHROMIUM_PATH: 'nowhere' })).toThrow('set CHROMIUM_PATH');
});
