// The ids and values of Teltonika's IO elements and configuration parameters.
// "Unconfirmed" marks a fact for which only third-party sources exist.

export const ELEMENT_IDS = {
  gnssStatus: 69,
  hdopTenths: 182,
  movement: 240,
  /** Unconfirmed. One source describes it as a data limit event on the TFT100. */
  fall: 242,
  towing: 246,
  crash: 247,
  /** Unconfirmed. The vehicle's battery on the TST100. */
  scooterBatteryPct: 352,
  /** Unconfirmed. The vehicle's battery on the TFT100 with Bosch CAN. */
  boschBatteryPct: 824,
} as const;

/** The values of `gnssStatus` with which a record's coordinates are not a fix. */
export const NO_FIX_GNSS_STATUSES = [2, 4];

/** The values of `crash` that report a crash. The values 2 to 5 mark trace data. */
export const CRASH_VALUES = [1, 6];

// The record period and the send period on the home, roaming and unknown networks. Unconfirmed for the TFT100.
export const PARKED_PERIOD_PARAMETER_IDS = [
  10000, 10005, 10100, 10105, 10200, 10205,
];
export const MOVING_PERIOD_PARAMETER_IDS = [
  10050, 10055, 10150, 10155, 10250, 10255,
];
