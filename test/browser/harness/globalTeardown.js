module.exports = function stopServer() {
  globalThis.previewServer?.close();
};
