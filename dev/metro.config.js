const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { createPdfEndpoints } = require('./server/pdfEndpoints');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.server.enhanceMiddleware = (metro) => {
  const { middleware } = createPdfEndpoints();
  return (request, response, next) =>
    middleware(request, response, () => metro(request, response, next));
};

module.exports = config;
