import { startTeltonikaListener } from '../src/services/teltonika/teltonikaListener';
import { importTrackers } from '../src/services/trackers/trackerImport';
import { createReportIngestor } from '../src/services/tracking/reportIngestor';
import { FakeTeltonikaTracker } from './FakeTeltonikaTracker';

/** Starts a Teltonika listener on the database of a test server. Two listeners share nothing else, like two processes. */
export async function startTestListener(
  server,
  {
    allowedCidrs = ['127.0.0.1/32'],
    ingestor = createReportIngestor(server),
  } = {}
) {
  const config = {
    ...server.config,
    TELTONIKA_PORT: 0,
    TELTONIKA_ALLOWED_CIDRS: allowedCidrs,
  };
  const listener = await startTeltonikaListener(
    { ...server, config },
    ingestor
  );
  const openConnection = () => new FakeTeltonikaTracker(listener.port);

  return {
    ...listener,
    openConnection,
    /** Returns a connection on which the listener has accepted `imei`. */
    async connectTracker({ imei }) {
      const device = openConnection();
      if (!(await device.sendImei(imei))) {
        throw new Error(`The listener refused the IMEI ${imei}`);
      }
      return device;
    },
  };
}

/** Imports `tracker` again with another IMEI, as after a hardware replacement, and returns it. */
export async function replaceImei({ pool }, tracker) {
  const imei = `86${tracker.imei.slice(2)}`;
  await importTrackers(
    pool,
    `frameNumber,trackerCode,imei\n${tracker.frameNumber},${tracker.trackerCode},${imei}`
  );
  return { ...tracker, imei };
}
