export const TEST_ALERT = {
  id: 'alert-1',
  eventId: 'alert-1',
  sentAt: '2027-01-08T12:00:00.000Z',
  read: false,
  bikeNickname: 'Blue bike',
  event: {
    id: 'alert-1',
    bikeId: 'bike-1',
    ts: '2027-01-08T12:00:00.000Z',
    type: 'fall',
    lat: 52.09,
    lon: 5.12,
    geofenceId: null,
    geofenceName: null,
    speedKmh: null,
  },
};
