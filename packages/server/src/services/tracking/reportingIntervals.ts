export interface ReportingIntervals {
  movingIntervalSeconds: number;
  parkedIntervalSeconds: number;
}

const NORMAL_INTERVALS: ReportingIntervals = {
  movingIntervalSeconds: 10,
  parkedIntervalSeconds: 600,
};
const STOLEN_INTERVALS: ReportingIntervals = {
  movingIntervalSeconds: 5,
  parkedIntervalSeconds: 60,
};

export function getReportingIntervals(isStolen: boolean): ReportingIntervals {
  return isStolen ? STOLEN_INTERVALS : NORMAL_INTERVALS;
}
