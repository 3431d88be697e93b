// Answers the messages of one authenticated tracker. It has no access to the socket.

import { MINUTE_MS } from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../errors';
import type { ReportIngestor } from '../tracking/reportIngestor';
import type { ReportingIntervals } from '../tracking/reportingIntervals';
import { encodeCommand } from './commandCodec';
import { IntervalSynchronizer } from './intervalSynchronizer';
import { type AvlRecord, encodeAcknowledgement } from './recordCodec';
import { convertRecordsToReport } from './recordConversion';
import type { FrameMessage } from './streamDecoder';
import { findDeviceByImei, type TeltonikaDevice } from './teltonikaQueries';

const IMEI_PATTERN = /^\d{15}$/;
const REAUTHENTICATION_INTERVAL_MS = 15 * MINUTE_MS;
// A record counts toward the ingest capacity like one position of an HTTP report.
const RECORD_BYTE_COUNT = 150;

export interface TrackerSession {
  trackerId: string;
  /** Returns the acknowledgement of a frame with records, after their commit. Returns null for a response. */
  handleFrame(message: FrameMessage): Promise<Buffer | null>;
  /** Returns the command that the records handled since the previous call require, if any. */
  prepareCommand(): Promise<Buffer | null>;
}

function createTrackerSession(
  { pool, clock }: ServerDependencies,
  ingestor: ReportIngestor,
  device: TeltonikaDevice
): TrackerSession {
  const { imei, trackerId } = device;
  const synchronizer = new IntervalSynchronizer(pool, device);
  let authenticatedAtMs = clock.getCurrentTime().getTime();
  let bikeIntervals: ReportingIntervals | null = null;

  /** A connection can last for days, during which an import can reassign its IMEI. */
  async function reauthenticateIfDue(): Promise<void> {
    const nowMs = clock.getCurrentTime().getTime();
    if (nowMs - authenticatedAtMs < REAUTHENTICATION_INTERVAL_MS) {
      return;
    }
    const currentDevice = await findDeviceByImei(pool, imei);
    if (currentDevice?.trackerId !== trackerId) {
      throw new ApiError(
        'unauthorized',
        `The IMEI no longer belongs to the tracker with id ${trackerId}`
      );
    }
    authenticatedAtMs = nowMs;
  }

  function submitRecords(records: AvlRecord[]): Promise<ReportingIntervals> {
    const { capacity } = ingestor;
    return capacity.reserveReport(() =>
      capacity.reserveBytes(trackerId, records.length * RECORD_BYTE_COUNT, () =>
        ingestor.submitReport(trackerId, convertRecordsToReport(records))
      )
    );
  }

  return {
    trackerId,
    async handleFrame(message) {
      if (message.type === 'response') {
        await synchronizer.handleResponse(message.text);
        return null;
      }
      await reauthenticateIfDue();
      bikeIntervals = await submitRecords(message.records);
      return encodeAcknowledgement(message.records.length);
    },
    async prepareCommand() {
      if (!bikeIntervals) {
        return null;
      }
      const command = await synchronizer.prepareCommand(bikeIntervals);
      bikeIntervals = null;
      return command === null ? null : encodeCommand(command);
    },
  };
}

/** Returns null if no imported tracker has `imei`. */
export async function openTrackerSession(
  dependencies: ServerDependencies,
  ingestor: ReportIngestor,
  imei: string
): Promise<TrackerSession | null> {
  if (!IMEI_PATTERN.test(imei)) {
    return null;
  }
  const device = await findDeviceByImei(dependencies.pool, imei);
  return device ? createTrackerSession(dependencies, ingestor, device) : null;
}
