// Keeps a connected device's reporting intervals equal to its bike's.

import type pg from 'pg';
import {
  getReportingIntervals,
  type ReportingIntervals,
} from '../tracking/reportingIntervals';
import {
  formatIntervalCommand,
  isIntervalConfirmation,
} from './intervalCommand';
import {
  saveConfirmedIntervals,
  type TeltonikaDevice,
} from './teltonikaQueries';

// An operator configures a new device with the intervals of a bike that is not stolen.
const INITIAL_INTERVALS = getReportingIntervals(false);

function areIntervalsEqual(
  first: ReportingIntervals,
  second: ReportingIntervals
): boolean {
  return (
    first.movingIntervalSeconds === second.movingIntervalSeconds &&
    first.parkedIntervalSeconds === second.parkedIntervalSeconds
  );
}

export class IntervalSynchronizer {
  /** Null while unknown: a command was sent, and the device may or may not have applied it. */
  private deviceIntervals: ReportingIntervals | null;
  /** The intervals of the unconfirmed command that was sent on this connection. */
  private pendingIntervals: ReportingIntervals | null = null;

  constructor(
    private readonly pool: pg.Pool,
    private readonly device: TeltonikaDevice
  ) {
    this.deviceIntervals = device.wasCommandSent
      ? device.confirmedIntervals
      : INITIAL_INTERVALS;
  }

  /** Returns the command that sets `bikeIntervals`, or null if the device already has them. */
  async prepareCommand(
    bikeIntervals: ReportingIntervals
  ): Promise<string | null> {
    if (this.deviceIntervals) {
      if (areIntervalsEqual(this.deviceIntervals, bikeIntervals)) {
        return null;
      }
      // Stored first. If the confirmation is lost and the bike's intervals
      // change back, the next connection must still send a command.
      await this.saveDeviceIntervals(null);
    }
    this.pendingIntervals = bikeIntervals;
    return formatIntervalCommand(bikeIntervals);
  }

  async handleResponse(responseText: string): Promise<void> {
    if (
      this.pendingIntervals &&
      isIntervalConfirmation(responseText, this.pendingIntervals)
    ) {
      await this.saveDeviceIntervals(this.pendingIntervals);
      this.pendingIntervals = null;
    }
  }

  private async saveDeviceIntervals(
    intervals: ReportingIntervals | null
  ): Promise<void> {
    await saveConfirmedIntervals(this.pool, this.device.imei, intervals);
    this.deviceIntervals = intervals;
  }
}
