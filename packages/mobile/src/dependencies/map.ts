import type { Coordinates } from '@spokewatch/shared';
import type { ComponentType, ReactNode, Ref } from 'react';

/** A centre, and the height and width around it in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

/** Both methods may be called before the map has loaded. */
export interface MapHandle {
  /** Pans and zooms until `region` fits inside the padding. */
  showRegion(region: MapRegion): void;
  /** Pans without changing the zoom. */
  moveCenter(center: Coordinates): void;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  /** The heights that other views cover. Regions and the provider's logo stay clear of them. */
  paddingTop?: number;
  paddingBottom?: number;
  /** Defaults to true. */
  isInteractive?: boolean;
  onPress?(location: Coordinates): void;
  /** Called when the user pans or zooms the map. */
  onUserGesture?(): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  location: Coordinates;
  accessibilityLabel: string;
  onPress?(): void;
  /** Drawn with its centre at `location`. */
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapPolylineProps {
  points: Coordinates[];
  color: string;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapCircle: ComponentType<MapCircleProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
}
