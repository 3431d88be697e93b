// Draws the map's overlays to scale on a plain grid. It does not pan or zoom by gesture.

import {
  createContext,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
  useContext,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../src/context/AppThemeContext';
import type {
  MapCircleProps,
  MapComponents,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '../../../src/dependencies/map';
import { DEFAULT_REGION } from '../../../src/helpers/mapRegions';
import { createProjection } from './mapProjection';

const ProjectionContext = createContext(
  createProjection(DEFAULT_REGION, 0, 0, 0)
);
const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  overflow: 'hidden',
};
const OVERLAY_STYLE: CSSProperties = { ...LAYER_STYLE, pointerEvents: 'none' };

function createGridBackground(isDark: boolean): string {
  const [lineColor, groundColor] = isDark
    ? ['#333B37', '#232926']
    : ['#FBFCFB', '#E4E9E3'];
  const stripes = `${lineColor} 0 5px, transparent 5px 58px, ${lineColor} 58px 60px, transparent 60px 132px`;
  return `repeating-linear-gradient(12deg, ${stripes}), repeating-linear-gradient(102deg, ${stripes}), ${groundColor}`;
}

function MapView({
  ref,
  accessibilityLabel,
  initialRegion,
  paddingTop = 0,
  paddingBottom = 0,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const { isDark } = useAppTheme();
  const [region, setRegion] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const projection = createProjection(
    region,
    width,
    height - paddingTop - paddingBottom,
    paddingTop
  );

  useImperativeHandle(ref, () => ({
    showRegion: setRegion,
    moveCenter: ({ lat, lon }) =>
      setRegion(currentRegion => ({ ...currentRegion, lat, lon })),
  }));

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(
      projection.unprojectPoint({ x: clientX - left, y: clientY - top })
    );
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <div
        aria-label={accessibilityLabel}
        onClick={handleClick}
        style={{ ...LAYER_STYLE, background: createGridBackground(isDark) }}
      >
        <ProjectionContext value={projection}>{children}</ProjectionContext>
      </div>
    </View>
  );
}

function MapMarker({
  location,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = useContext(ProjectionContext).projectLocation(location);
  return (
    <div
      aria-label={accessibilityLabel}
      onClick={onPress}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        zIndex: 1,
        translate: '-50% -50%',
      }}
    >
      {children}
    </div>
  );
}

function MapCircle({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircleProps): ReactElement {
  const { projectLocation, pixelsPerMetre } = useContext(ProjectionContext);
  const { x, y } = projectLocation(center);
  return (
    <svg style={OVERLAY_STYLE}>
      <circle
        cx={x}
        cy={y}
        r={radiusM * pixelsPerMetre}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={2}
      />
    </svg>
  );
}

function MapPolyline({ points, color }: MapPolylineProps): ReactElement {
  const { projectLocation } = useContext(ProjectionContext);
  const pointList = points
    .map(projectLocation)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  return (
    <svg style={OVERLAY_STYLE}>
      <polyline
        points={pointList}
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export const previewMap: MapComponents = {
  MapView,
  MapMarker,
  MapCircle,
  MapPolyline,
};
