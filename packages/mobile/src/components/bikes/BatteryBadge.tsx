// The bike's battery level.

import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { Badge } from '../base/Badge';

const LOW_BATTERY_PCT = 20;
const HIGH_BATTERY_PCT = 70;

interface BatteryBadgeProps {
  batteryPct: number;
}

function selectBatteryIcon(batteryPct: number): LucideIcon {
  if (batteryPct <= LOW_BATTERY_PCT) {
    return BatteryLow;
  }
  return batteryPct < HIGH_BATTERY_PCT ? BatteryMedium : BatteryFull;
}

export function BatteryBadge({ batteryPct }: BatteryBadgeProps): ReactElement {
  return (
    <Badge
      icon={selectBatteryIcon(batteryPct)}
      tone={batteryPct <= LOW_BATTERY_PCT ? 'warning' : 'neutral'}
      text={`${batteryPct}%`}
      accessibilityLabel={`Battery ${batteryPct}%`}
    />
  );
}
