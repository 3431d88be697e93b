// Creates a geofence, or edits or deletes `geofence`.

import {
  type Coordinates,
  type Geofence,
  MAX_GEOFENCE_NAME_LENGTH,
} from '@spokewatch/shared';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useGeofenceForm } from '../../hooks/useGeofenceForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { FormField } from '../base/FormField';
import { Notice } from '../base/Notice';
import { RowGroup } from '../base/RowGroup';
import { SwitchRow } from '../base/SwitchRow';
import { GeofenceShapeEditor } from './GeofenceShapeEditor';

const TOGGLE_ROWS = [
  { name: 'notifyEnter', title: 'Alert on arrival', icon: LogIn },
  { name: 'notifyExit', title: 'Alert on leaving', icon: LogOut },
] as const;

interface GeofenceFormProps {
  bikeId: string;
  bikeLocation: Coordinates | null;
  geofence: Geofence | undefined;
}

export function GeofenceForm({
  bikeId,
  bikeLocation,
  geofence,
}: GeofenceFormProps): ReactElement {
  const isOffline = useIsOffline();
  const form = useGeofenceForm(bikeId, geofence, bikeLocation);

  return (
    <>
      <GeofenceShapeEditor
        center={form.center}
        radiusM={form.radiusM}
        bikeLocation={bikeLocation}
        onCenterChange={form.setCenter}
        onRadiusChange={form.setRadiusM}
      />
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Home, Work, School…"
        invalidMessage={`Give this area a name of up to ${MAX_GEOFENCE_NAME_LENGTH} characters.`}
        returnKeyType="done"
      />
      <RowGroup>
        {TOGGLE_ROWS.map(({ name, ...rowProps }) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                {...rowProps}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        ))}
      </RowGroup>
      {form.isCenterMissing && (
        <Notice
          icon={MapPin}
          tone="warning"
          message="Tap the map first, to show where this area is."
        />
      )}
      <ErrorNotice error={form.error} />
      <Button
        label="Save"
        onPress={form.submitForm}
        isLoading={form.isSaving}
        isDisabled={isOffline || form.isDeleting}
      />
      {geofence && (
        <Button
          label="Delete"
          variant="dangerSecondary"
          onPress={form.confirmDeletion}
          isLoading={form.isDeleting}
          isDisabled={isOffline || form.isSaving}
        />
      )}
    </>
  );
}
