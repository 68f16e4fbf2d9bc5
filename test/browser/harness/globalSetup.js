const { startPreviewServer } = require('../../../scripts/preview/server');

module.exports = async function startServerUnlessGiven() {
  if (process.env.PREVIEW_URL) return;
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
