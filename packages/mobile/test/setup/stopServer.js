const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.testServerProcess.disconnect();
  await once(globalThis.testServerProcess, 'exit');
};
