import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Each component renders a View that carries its props. `camera` records the calls on every MapHandle. */
export function createFakeMap() {
  const camera = { showRegion: jest.fn(), moveCenter: jest.fn() };
  const onMapRender = jest.fn();

  function MapView({ ref, ...props }) {
    onMapRender();
    useImperativeHandle(ref, () => camera);
    return <View testID="mapView" {...props} />;
  }

  return {
    camera,
    onMapRender,
    MapView,
    MapMarker: props => <View testID="mapMarker" {...props} />,
    MapCircle: props => <View testID="mapCircle" {...props} />,
    MapPolyline: props => <View testID="mapPolyline" {...props} />,
  };
}
