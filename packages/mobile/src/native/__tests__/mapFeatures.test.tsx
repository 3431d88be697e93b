import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useAppTheme } from '../../context/AppThemeContext';
import { darkColors, lightColors } from '../../theme/colors';
import { MapCircle } from '../map/MapCircle';
import { MapMarker } from '../map/MapMarker';
import { MapPolyline } from '../map/MapPolyline';

jest.mock('react-native-maps', () => ({
  Marker: jest.fn(),
  Circle: 'Circle',
  Polyline: 'Polyline',
}));
jest.mock('../../context/AppThemeContext', () => ({ useAppTheme: jest.fn() }));

const LOCATION = { lat: 53.35, lon: -6.26 };
const NATIVE_LOCATION = { latitude: 53.35, longitude: -6.26 };

describe('MapMarker', () => {
  const redraw = jest.fn();
  const markerProps = {
    location: LOCATION,
    accessibilityLabel: 'Blue bike',
    children: <Text>31 min ago</Text>,
  };

  function FakeMarker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw }), []);
    return <View {...props} />;
  }

  function renderMarker(props = {}) {
    render(<MapMarker {...markerProps} {...props} />);
    redraw.mockClear();
  }

  beforeEach(() => {
    Marker.mockImplementation(FakeMarker);
    useAppTheme.mockReturnValue({ colors: lightColors });
  });

  it('is centred on its location', () => {
    renderMarker();

    expect(screen.root.props).toMatchObject({
      coordinate: NATIVE_LOCATION,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('passes its label as the title, which screen readers announce', () => {
    renderMarker();

    expect(screen.root).toHaveProp('title', 'Blue bike');
  });

  it('reports a press without the native event', () => {
    const onPress = jest.fn();
    renderMarker({ onPress });

    fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press' } });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('redraws when its content changes', () => {
    renderMarker();

    screen.rerender(
      <MapMarker {...markerProps}>
        <Text>32 min ago</Text>
      </MapMarker>
    );

    expect(redraw).toHaveBeenCalledTimes(1);
  });

  it('redraws when the theme changes', () => {
    renderMarker();

    useAppTheme.mockReturnValue({ colors: darkColors });
    screen.rerender(<MapMarker {...markerProps} />);

    expect(redraw).toHaveBeenCalledTimes(1);
  });
});

describe('MapCircle', () => {
  it('converts its centre and radius', () => {
    render(
      <MapCircle
        center={LOCATION}
        radiusM={150}
        strokeColor="green"
        fillColor="lime"
      />
    );

    expect(screen.root.props).toMatchObject({
      center: NATIVE_LOCATION,
      radius: 150,
    });
  });
});

describe('MapPolyline', () => {
  it('converts its points in order', () => {
    render(
      <MapPolyline points={[LOCATION, { lat: 52, lon: -8 }]} color="green" />
    );

    expect(screen.root).toHaveProp('coordinates', [
      NATIVE_LOCATION,
      { latitude: 52, longitude: -8 },
    ]);
  });
});
