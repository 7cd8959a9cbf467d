const { readFile } = require('node:fs/promises');
const { text } = require('node:stream/consumers');
const { chromium } = require('playwright-core');

const { chromiumLaunchOptions } = require('./chromium');
const { printToPdf } = require('./printToPdf');
const { PDF_WORKER_ROUTE, PRINT_ROUTE } = require('./routes');

// A page with both fonts embedded is about 1 MB.
const MAX_HTML_BYTES = 4 * 1024 * 1024;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;
const PDF_WORKER = require.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs');

/** The host is checked too, because any site can point a name of its own at loopback. */
const isFromOwnPage = ({ host, origin }) => LOOPBACK_HOST.test(host) && origin === `http://${host}`;

const failure = (status, body) => ({ status, type: 'text/plain', body });

/** What a page cannot do for itself: print HTML to a PDF, and load pdf.js's worker. */
function createPdfEndpoints() {
  // Playwright's own signal handlers would keep the server alive. The browser ends with it anyway.
  const launchOptions = { ...chromiumLaunchOptions(), handleSIGHUP: false, handleSIGTERM: false };
  let browser;

  async function print(request) {
    if (!isFromOwnPage(request.headers)) return failure(403, "Only the app's own page may print.");
    const size = Number(request.headers['content-length'] ?? Infinity);
    if (size > MAX_HTML_BYTES) return failure(413, `Send at most ${MAX_HTML_BYTES} bytes.`);

    browser ??= chromium.launch(launchOptions);
    const pdf = await printToPdf(await browser, await text(request));
    return { status: 200, type: 'application/pdf', body: pdf };
  }

  async function sendWorker() {
    return { status: 200, type: 'text/javascript', body: await readFile(PDF_WORKER) };
  }

  const endpoints = { [`POST ${PRINT_ROUTE}`]: print, [`GET ${PDF_WORKER_ROUTE}`]: sendWorker };

  async function middleware(request, response, next) {
    const endpoint = endpoints[`${request.method} ${request.url}`];
    if (!endpoint) return next();

    const answer = await endpoint(request).catch((error) => failure(500, error.message));
    response.writeHead(answer.status, { 'Content-Type': answer.type }).end(answer.body);
  }

  return { middleware, close: async () => (await browser)?.close() };
}

module.exports = { createPdfEndpoints };
