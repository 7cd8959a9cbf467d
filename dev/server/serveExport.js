const { once } = require('node:events');
const { createServer } = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');

const { createPdfEndpoints } = require('./pdfEndpoints');

/**
 * Serves what `npm run export:web` built, on a free loopback port.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
async function serveExport() {
  const endpoints = createPdfEndpoints();
  const sendFile = serveStatic(path.resolve(__dirname, '../dist'));
  const server = createServer((request, response) =>
    endpoints.middleware(request, response, () =>
      sendFile(request, response, () => response.writeHead(404).end()),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await endpoints.close();
    },
  };
}

module.exports = { serveExport };
