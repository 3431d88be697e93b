import type { TrackerEvent } from '@spokewatch/shared';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Move from 'lucide-react-native/icons/move';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../theme/colors';

export const APPEARANCE_BY_EVENT_TYPE: Record<
  TrackerEvent['type'],
  { icon: LucideIcon; tone: Tone }
> = {
  speed: { icon: Gauge, tone: 'warning' },
  fall: { icon: TriangleAlert, tone: 'warning' },
  moved: { icon: Move, tone: 'danger' },
  geofence_enter: { icon: LogIn, tone: 'accent' },
  geofence_exit: { icon: LogOut, tone: 'accent' },
};
