/** A Clock that moves only when a test advances it. */
export class FakeClock {
  nowMs = Date.parse('2027-01-08T12:00:00Z');

  getCurrentTime() {
    return new Date(this.nowMs);
  }

  advanceTime(durationMs) {
    this.nowMs += durationMs;
  }

  /** Returns the ISO timestamp `offsetMs` from the current time. */
  getTimestamp(offsetMs = 0) {
    return new Date(this.nowMs + offsetMs).toISOString();
  }
}
