// The development entry point: the production routes, with stand-ins for the outside services.

import { createServer } from 'node:http';
import express from 'express';
import { runServer } from '../src/lifecycle';
import { runCommand } from '../src/scripts/command';
import { closeHttpServer, listenOnPort } from '../src/services/network';
import type { ServerConfig } from '../src/config/serverConfig';
import { FAKE_SERVICES_PORT } from './devConfig';
import { createDevDependencies } from './devDependencies';
import { createCheckoutRouter } from './fakeServices/checkout';
import { createTileRouter } from './fakeServices/tiles';
import { TEST_OWNER_EMAIL, UNPAIRED_TRACKER } from './seed/testAccount';
import { startSimulatedTrackers } from './simulator/simulatedTrackers';

function printInstructions(config: ServerConfig): void {
  console.log(`
API            ${config.PUBLIC_BASE_URL}
Preview        http://localhost:${process.env.PREVIEW_PORT || 5173}
Test login     ${TEST_OWNER_EMAIL} (each passcode is printed here)
Unpaired bike  frame number ${UNPAIRED_TRACKER.frameNumber}, tracker code ${UNPAIRED_TRACKER.trackerCode}
Partner key    ${config.PARTNER_API_KEY}
`);
}

await runCommand(async () => {
  const dependencies = createDevDependencies();
  const { config, pool, paymentGateway } = dependencies;

  const fakeServices = createServer(
    express().use(createTileRouter(), createCheckoutRouter(paymentGateway))
  );
  await listenOnPort(fakeServices, FAKE_SERVICES_PORT, config.HOST);

  const simulation = new AbortController();
  await runServer(dependencies, () => {
    printInstructions(config);
    startSimulatedTrackers(pool, simulation.signal);
  });
  simulation.abort();
  await closeHttpServer(fakeServices);
});
