import { createWebSocketPushGateway } from '../../src/services/webSocketPushGateway';
import {
  apiPort,
  createPosition,
  createTestBike,
  ORIGIN,
} from '../../test/support/server';
import { createFakePushGateway } from '../FakePushGateway';

const API_URL = `http://127.0.0.1:${apiPort}`;
const gateway = createFakePushGateway(
  createWebSocketPushGateway(API_URL),
  API_URL
);
afterEach(() => gateway.unregister());

async function registerOwner() {
  const testBike = await createTestBike();
  const firstMessage = new Promise(resolve => gateway.onMessage(resolve));
  gateway.register(testBike.owner.token);
  return { ...testBike, firstMessage };
}

describe('createFakePushGateway', () => {
  it("emits a test alert at the position of the owner's bike", async () => {
    const { bike, firstMessage } = await registerOwner();

    await gateway.emitTestAlert('speed');

    expect((await firstMessage).alert.event).toMatchObject({
      bikeId: bike.id,
      speedKmh: 52,
      ...ORIGIN,
    });
  });

  it("forwards the server's alerts", async () => {
    const { tracker, firstMessage } = await registerOwner();

    await tracker.sendPositions(createPosition({ speedKmh: 70 }));

    expect((await firstMessage).alert.event.speedKmh).toBe(70);
  });
});
