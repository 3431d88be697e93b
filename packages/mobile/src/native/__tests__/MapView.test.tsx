import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import NativeMapView from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useAppTheme } from '../../context/AppThemeContext';
import { MapView } from '../map/MapView';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('react-native-maps', () => jest.fn());
jest.mock('../../context/AppThemeContext', () => ({ useAppTheme: jest.fn() }));

const DUBLIN = { lat: 53.35, lon: -6.26, latDelta: 0.1, lonDelta: 0.2 };
const NATIVE_DUBLIN = {
  latitude: 53.35,
  longitude: -6.26,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const CORK = { lat: 51.9, lon: -8.47, latDelta: 0.3, lonDelta: 0.4 };
const NATIVE_CORK = {
  latitude: 51.9,
  longitude: -8.47,
  latitudeDelta: 0.3,
  longitudeDelta: 0.4,
};
const SAFE_AREA_INSETS = { top: 50, bottom: 30, left: 0, right: 0 };

const nativeCommands = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
const mapRef = createRef();

function FakeNativeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCommands, []);
  return <View testID="nativeMap" {...props} />;
}

function TestMap({ headerHeight = 0, ...props }) {
  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <HeaderHeightContext value={headerHeight}>
        <MapView
          ref={mapRef}
          accessibilityLabel="Map"
          initialRegion={DUBLIN}
          {...props}
        />
      </HeaderHeightContext>
    </SafeAreaInsetsContext>
  );
}

function getNativeMap() {
  return screen.getByTestId('nativeMap', { includeHiddenElements: true });
}

function emitMapEvent(eventName, ...parameters) {
  fireEvent(getNativeMap(), eventName, ...parameters);
}

function emitLayout(height) {
  emitMapEvent('layout', { nativeEvent: { layout: { height } } });
}

function loadMap() {
  emitLayout(800);
  emitMapEvent('mapReady');
}

function renderLoadedMap(props = {}) {
  render(<TestMap {...props} />);
  loadMap();
  nativeCommands.animateToRegion.mockClear();
}

function dragMapTo(nativeRegion) {
  emitMapEvent('panDrag');
  emitMapEvent('regionChangeComplete', nativeRegion);
}

function getRequestedRegions() {
  return nativeCommands.animateToRegion.mock.calls.map(([region]) => region);
}

function switchToDarkTheme() {
  useAppTheme.mockReturnValue({ isDark: true });
  screen.rerender(<TestMap />);
}

function setScreenFocus(isFocused) {
  useIsFocused.mockReturnValue(isFocused);
  screen.rerender(<TestMap />);
}

beforeEach(() => {
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
  NativeMapView.mockImplementation(FakeNativeMapView);
  useAppTheme.mockReturnValue({ isDark: false });
});

describe('camera', () => {
  it('shows a region', () => {
    renderLoadedMap();

    mapRef.current.showRegion(CORK);

    expect(getRequestedRegions()).toEqual([NATIVE_CORK]);
  });

  it('sends no command before the map is ready', () => {
    render(<TestMap />);
    emitLayout(800);

    mapRef.current.showRegion(CORK);

    expect(getRequestedRegions()).toEqual([]);
  });

  it('applies earlier calls once the map is ready', () => {
    render(<TestMap />);
    mapRef.current.showRegion(CORK);
    mapRef.current.moveCenter({ lat: 52, lon: -8 });

    loadMap();

    expect(getRequestedRegions()).toEqual([
      { ...NATIVE_CORK, latitude: 52, longitude: -8 },
    ]);
  });

  it('sends no command while the padding covers the map', () => {
    renderLoadedMap({ paddingBottom: 300 });

    emitLayout(300);
    mapRef.current.showRegion(CORK);

    expect(getRequestedRegions()).toEqual([]);
  });

  it("keeps the user's zoom when it moves the centre", () => {
    renderLoadedMap();
    dragMapTo(NATIVE_CORK);

    mapRef.current.moveCenter({ lat: 52, lon: -8 });

    expect(nativeCommands.animateCamera).toHaveBeenCalledWith(
      { center: { latitude: 52, longitude: -8 } },
      expect.anything()
    );
  });

  it('limits a span to the size of the globe', () => {
    renderLoadedMap();

    mapRef.current.showRegion({ ...CORK, lonDelta: 1e13 });

    expect(getRequestedRegions()).toEqual([
      { ...NATIVE_CORK, longitudeDelta: 360 },
    ]);
  });
});

describe('padding', () => {
  it('fits the region again when it changes', () => {
    renderLoadedMap({ paddingBottom: 200 });

    screen.rerender(<TestMap paddingBottom={300} />);

    expect(getRequestedRegions()).toEqual([NATIVE_DUBLIN]);
  });

  it('does not move a map that the user has positioned', () => {
    renderLoadedMap({ paddingBottom: 200 });
    dragMapTo(NATIVE_CORK);

    screen.rerender(<TestMap paddingBottom={300} />);

    expect(getRequestedRegions()).toEqual([]);
  });

  it('excludes the safe area insets on iOS, where UIKit adds them', () => {
    render(<TestMap paddingTop={50} paddingBottom={200} />);

    expect(getNativeMap().props.mapPadding).toMatchObject(
      Platform.OS === 'ios' ? { top: 0, bottom: 170 } : { top: 50, bottom: 200 }
    );
  });

  it('keeps the whole top padding below a header', () => {
    render(<TestMap headerHeight={94} paddingTop={40} />);

    expect(getNativeMap().props.mapPadding.top).toBe(40);
  });
});

describe('theme', () => {
  it("follows the app's theme", () => {
    renderLoadedMap();

    switchToDarkTheme();

    expect(getNativeMap()).toHaveProp('userInterfaceStyle', 'dark');
  });

  it('recreates the native map on Android only', () => {
    renderLoadedMap();
    const previousNativeMap = getNativeMap();

    switchToDarkTheme();

    const isRecreated = getNativeMap() !== previousNativeMap;
    expect(isRecreated).toBe(Platform.OS === 'android');
  });

  it("restores the user's region when the map is ready again", () => {
    renderLoadedMap();
    dragMapTo(NATIVE_CORK);

    switchToDarkTheme();
    loadMap();

    expect(getRequestedRegions()).toEqual([NATIVE_CORK]);
  });
});

describe('screen focus', () => {
  it('keeps the native map when the screen loses focus', () => {
    renderLoadedMap();
    const previousNativeMap = getNativeMap();

    setScreenFocus(false);

    const isRecreated = getNativeMap() !== previousNativeMap;
    expect(isRecreated).toBe(false);
  });

  it('recreates the native map on refocus on Android only', () => {
    renderLoadedMap();
    const previousNativeMap = getNativeMap();

    setScreenFocus(false);
    setScreenFocus(true);

    const isRecreated = getNativeMap() !== previousNativeMap;
    expect(isRecreated).toBe(Platform.OS === 'android');
  });

  it("passes the user's region as initialRegion on refocus", () => {
    renderLoadedMap();
    dragMapTo(NATIVE_CORK);

    setScreenFocus(false);
    setScreenFocus(true);

    expect(getNativeMap()).toHaveProp('initialRegion', NATIVE_CORK);
  });
});

describe('gestures', () => {
  it.each([
    ['regionChangeStart', [NATIVE_CORK, { isGesture: true }]],
    ['panDrag', []],
    ['doublePress', []],
    ['touchStart', [{ nativeEvent: { touches: [{}, {}] } }]],
  ])('reports a gesture from the event %s', (eventName, parameters) => {
    const onUserGesture = jest.fn();
    renderLoadedMap({ onUserGesture });

    emitMapEvent(eventName, ...parameters);

    expect(onUserGesture).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['an animation', 'regionChangeStart', [NATIVE_CORK, { isGesture: false }]],
    ['a tap', 'touchStart', [{ nativeEvent: { touches: [{}] } }]],
  ])(
    'does not report %s as a gesture',
    (_description, eventName, parameters) => {
      const onUserGesture = jest.fn();
      renderLoadedMap({ onUserGesture });

      emitMapEvent(eventName, ...parameters);

      expect(onUserGesture).not.toHaveBeenCalled();
    }
  );

  it('reports the location of a press', () => {
    const onPress = jest.fn();
    renderLoadedMap({ onPress });

    emitMapEvent('press', {
      nativeEvent: { coordinate: { latitude: 52, longitude: -8 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: -8 });
  });

  it('passes touches through a non-interactive map', () => {
    render(<TestMap isInteractive={false} />);

    expect(screen.getByRole('img', { name: 'Map' })).toHaveStyle({
      pointerEvents: 'none',
    });
  });
});

it("does not show the phone's location, which would prompt for it", () => {
  renderLoadedMap();

  expect(getNativeMap()).not.toHaveProp('showsUserLocation', true);
});
