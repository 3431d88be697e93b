// The Leaflet map and the bike's marker.

const STREET_ZOOM = 16;
const MARKER_SIZE_PX = 48;

function createMarkerIcon() {
  return L.divIcon({
    html: document.getElementById('marker-template').innerHTML,
    className: '',
    iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
  });
}

/** Creates a map that follows the marker until the viewer pans it. `#map` must be visible, because Leaflet measures it. */
export function createBikeMap({ tileUrl, tileAttribution }, initialPosition) {
  const map = L.map('map', {
    center: initialPosition,
    zoom: STREET_ZOOM,
    zoomControl: false,
    attributionControl: false,
  });
  L.control.zoom({ position: 'topright' }).addTo(map);
  L.control.attribution({ position: 'bottomleft', prefix: false }).addTo(map);
  L.tileLayer(tileUrl, { attribution: tileAttribution }).addTo(map);
  const marker = L.marker(initialPosition, {
    icon: createMarkerIcon(),
    interactive: false,
    keyboard: false,
  }).addTo(map);

  let isFollowing = true;
  map.on('dragstart', () => {
    isFollowing = false;
  });
  document.getElementById('recenter').addEventListener('click', () => {
    isFollowing = true;
    map.setView(marker.getLatLng(), STREET_ZOOM);
  });

  return {
    moveMarker(position) {
      if (marker.getLatLng().equals(position)) {
        return;
      }
      marker.setLatLng(position);
      if (isFollowing) {
        map.panTo(position);
      }
    },
    removeMap: () => map.remove(),
  };
}
