// Starts the real server that all test files share. Each test creates its own owners and bikes.

const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startServer() {
  const serverProcess = fork(
    path.resolve(__dirname, '../../../server/test/appTestServer.ts'),
    { execArgv: ['--import', 'tsx'] }
  );
  const serverAddresses = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The test server exited with code ${exitCode}`))
    );
  });
  process.env.TEST_SERVER = JSON.stringify(serverAddresses);
  globalThis.testServerProcess = serverProcess;
};
