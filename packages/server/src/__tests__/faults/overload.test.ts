import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { blockIngest } from '../../../test/databaseLocks';
import {
  createDeployment,
  extendQueryTimeouts,
  getTimestamp,
} from '../../../test/deployment';
import {
  countResponses,
  createPosition,
  createTestBike,
  createTestTracker,
  sendConcurrently,
} from '../../../test/factories';
import { MAX_PENDING_BYTE_COUNT } from '../../services/tracking/ingestCapacity';

const LARGE_BODY = Buffer.from('{}'.padStart(1024 * 1024));
const TRACKER_COUNT = 20;
const UPLOAD_COUNT = 600;
const ADMITTED_COUNT = MAX_PENDING_BYTE_COUNT / LARGE_BODY.length;
const REFUSED_COUNT = UPLOAD_COUNT - ADMITTED_COUNT;

/** Sends all of LARGE_BODY except its last byte, so that the report stays pending. `status` is null until the response. */
async function startUpload(server, tracker) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => socket.destroy());
  const upload = {
    status: null,
    sendLastByte: () => socket.write(LARGE_BODY.subarray(-1)),
    closeConnection: () => socket.destroy(),
  };
  socket.once('data', data => {
    upload.status = Number(data.toString().split(' ')[1]);
  });
  await once(socket, 'connect');
  socket.write(
    `POST /tracker/reports HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer ${tracker.secret}\r\nContent-Length: ${LARGE_BODY.length}\r\n\r\n`
  );
  await new Promise(resolve =>
    socket.write(LARGE_BODY.subarray(0, -1), resolve)
  );
  return upload;
}

async function startOverloadedServer() {
  const server = await (await createDeployment()).startServer();
  const trackers = await sendConcurrently(TRACKER_COUNT, () =>
    createTestTracker(server)
  );
  const initialMemoryMb = server.serverProcess.getResidentMemoryMb();
  const uploads = [];
  while (uploads.length < UPLOAD_COUNT) {
    uploads.push(
      ...(await Promise.all(
        trackers.map(tracker => startUpload(server, tracker))
      ))
    );
  }
  await expect.poll(() => countResponses(uploads, 503)).toBe(REFUSED_COUNT);
  return { server, uploads, initialMemoryMb };
}

describe('a server process with more pending reports than its limit', () => {
  it('returns 503 for the excess and 200 for the rest', async () => {
    const { uploads } = await startOverloadedServer();

    uploads.forEach(upload => upload.sendLastByte());

    await expect.poll(() => countResponses(uploads, 200)).toBe(ADMITTED_COUNT);
  });

  it('does not buffer the bodies that it refuses', async () => {
    const { server, initialMemoryMb } = await startOverloadedServer();

    const growthMb =
      server.serverProcess.getResidentMemoryMb() - initialMemoryMb;

    // Each upload is about 1 MB.
    expect(growthMb).toBeLessThan(UPLOAD_COUNT / 3);
  });

  it('still stores a live position', async () => {
    const { server } = await startOverloadedServer();
    const { tracker } = await createTestBike(server);

    const response = await tracker.sendPositions(
      createPosition(getTimestamp())
    );

    expect(response.body.acceptedCount).toBe(1);
  });

  it('accepts large reports again after the pending ones are aborted', async () => {
    const { server, uploads } = await startOverloadedServer();
    const tracker = await createTestTracker(server);

    uploads.forEach(upload => upload.closeConnection());

    await expect
      .poll(
        async () => (await tracker.sendReport(LARGE_BODY.toString())).status
      )
      .toBe(200);
  });
});

describe('a server process whose ingest transactions are all blocked', () => {
  it("answers an owner's requests", async () => {
    const deployment = await createDeployment();
    const server = await deployment.startServer({
      DATABASE_URL: extendQueryTimeouts(deployment.databaseUrl),
    });
    const fleet = await sendConcurrently(TRACKER_COUNT, () =>
      createTestBike(server)
    );
    const unblockIngest = await blockIngest(server);
    const reportResponses = [];

    for (const { owner, tracker } of fleet) {
      reportResponses.push(Promise.resolve(tracker.sendReport({})));
      await owner.api.get('/bikes').expect(200);
    }

    await unblockIngest();
    expect(countResponses(await Promise.all(reportResponses), 200)).toBe(
      TRACKER_COUNT
    );
  });
});
