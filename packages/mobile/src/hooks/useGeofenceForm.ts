import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type Coordinates,
  type Geofence,
  type GeofenceRequest,
  GeofenceRequestSchema,
} from '@spokewatch/shared';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { useCloseOnSave } from './useCloseOnSave';
import { useDeleteGeofence, useSaveGeofence } from './useGeofences';

const NEW_GEOFENCE_VALUES = {
  name: '',
  radiusM: 150,
  notifyEnter: true,
  notifyExit: true,
};
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface GeofenceFormState {
  control: Control<GeofenceRequest>;
  /** Null until it is placed, for a bike that has no position. */
  center: Coordinates | null;
  isCenterMissing: boolean;
  radiusM: number;
  setCenter(center: Coordinates): void;
  setRadiusM(radiusM: number): void;
  submitForm(): void;
  confirmDeletion(): Promise<void>;
  isSaving: boolean;
  isDeleting: boolean;
  error: Error | null;
}

/** Edits `geofence`, or a new one at `bikeLocation`. Closes the screen after a save or a deletion. */
export function useGeofenceForm(
  bikeId: string,
  geofence: Geofence | undefined,
  bikeLocation: Coordinates | null
): GeofenceFormState {
  const { systemUi } = useAppDependencies();
  const saveGeofence = useSaveGeofence(bikeId, geofence?.id);
  const deleteGeofence = useDeleteGeofence(bikeId);
  const { control, formState, handleSubmit, setValue } =
    useForm<GeofenceRequest>({
      resolver: valibotResolver(GeofenceRequestSchema),
      defaultValues: geofence ?? {
        ...NEW_GEOFENCE_VALUES,
        lat: bikeLocation?.lat,
        lon: bikeLocation?.lon,
      },
    });
  const [lat, lon, radiusM] = useWatch({
    control,
    name: ['lat', 'lon', 'radiusM'],
  });

  useCloseOnSave({
    isDirty: formState.isDirty,
    isSaved: saveGeofence.isSuccess || deleteGeofence.isSuccess,
  });

  return {
    control,
    center: lat === undefined ? null : { lat, lon },
    isCenterMissing: formState.errors.lat !== undefined,
    radiusM,
    setCenter(center) {
      setValue('lat', center.lat, SET_VALUE_OPTIONS);
      setValue('lon', center.lon, SET_VALUE_OPTIONS);
    },
    setRadiusM: newRadiusM =>
      setValue('radiusM', newRadiusM, SET_VALUE_OPTIONS),
    submitForm: handleSubmit(request => saveGeofence.mutate(request)),
    async confirmDeletion() {
      const isConfirmed =
        geofence !== undefined &&
        (await systemUi.confirmAction({
          title: `Delete ${geofence.name}?`,
          message: "You'll no longer get alerts for this area.",
          confirmLabel: 'Delete',
          isDestructive: true,
        }));
      if (isConfirmed) {
        deleteGeofence.mutate(geofence.id);
      }
    },
    isSaving: saveGeofence.isPending,
    isDeleting: deleteGeofence.isPending,
    error: saveGeofence.error ?? deleteGeofence.error,
  };
}
