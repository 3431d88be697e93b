// A switch for each of the selected bike's alert types.

import { SPEED_ALERT_THRESHOLD_KMH } from '@spokewatch/shared';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import {
  type AlertToggleName,
  useAlertSettings,
} from '../../hooks/useAlertSettings';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ErrorNotice } from '../base/ErrorNotice';
import { QueryFallback } from '../base/QueryFallback';
import { RowGroup } from '../base/RowGroup';
import type { RowContentProps } from '../base/RowLayout';
import { Section } from '../base/Section';
import { SwitchRow } from '../base/SwitchRow';
import { APPEARANCE_BY_EVENT_TYPE } from './alertAppearance';

const TOGGLE_ROWS: (RowContentProps & { name: AlertToggleName })[] = [
  {
    name: 'moved',
    title: 'Movement',
    icon: APPEARANCE_BY_EVENT_TYPE.moved.icon,
  },
  { name: 'fall', title: 'Fall', icon: APPEARANCE_BY_EVENT_TYPE.fall.icon },
  {
    name: 'speed',
    title: `Speed over ${SPEED_ALERT_THRESHOLD_KMH} km/h`,
    icon: APPEARANCE_BY_EVENT_TYPE.speed.icon,
  },
  { name: 'geofence', title: 'Geofences', icon: Radar },
];

export function AlertToggleSection(): ReactElement {
  const bike = useSelectedBike();
  const isOffline = useIsOffline();
  const { query, toggles, setToggle, saveError } = useAlertSettings(bike.id);

  return (
    <Section title={`Alerts for ${bike.nickname}`}>
      {toggles ? (
        <RowGroup>
          {TOGGLE_ROWS.map(({ name, ...rowProps }) => (
            <SwitchRow
              key={name}
              {...rowProps}
              value={toggles[name]}
              onValueChange={value => setToggle(name, value)}
              isDisabled={isOffline}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} subject="your alert settings" />
      )}
      <ErrorNotice error={saveError} />
    </Section>
  );
}
