import type { StatisticsPeriod } from '@spokewatch/shared';
import { useState } from 'react';
import {
  formatPeriodTitle,
  getPeriodStartDate,
} from '../helpers/statisticsPeriods';
import { useCurrentTimeMs } from './useCurrentTimeMs';

export interface PeriodSelection {
  period: StatisticsPeriod;
  /** The period's first day, as YYYY-MM-DD. */
  date: string;
  timeZone: string;
  title: string;
  isCurrentPeriod: boolean;
  /** Shows the current day, week, month or year. */
  selectPeriod(period: StatisticsPeriod): void;
  showPreviousPeriod(): void;
  showNextPeriod(): void;
}

export function usePeriodSelection(): PeriodSelection {
  const [period, setPeriod] = useState<StatisticsPeriod>('week');
  const [periodOffset, setPeriodOffset] = useState(0);
  // Read on each render, because the phone's time zone can change while the app runs.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const date = getPeriodStartDate(
    period,
    periodOffset,
    useCurrentTimeMs(),
    timeZone
  );

  return {
    period,
    date,
    timeZone,
    title: formatPeriodTitle(period, periodOffset, date),
    isCurrentPeriod: periodOffset === 0,
    selectPeriod(selectedPeriod) {
      setPeriod(selectedPeriod);
      setPeriodOffset(0);
    },
    showPreviousPeriod: () => setPeriodOffset(offset => offset - 1),
    showNextPeriod: () => setPeriodOffset(offset => Math.min(0, offset + 1)),
  };
}
