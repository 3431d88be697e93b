import { createTestBike } from './factories';

export function requestShare(owner, bike, durationHours = 1) {
  return owner.api.post('/shares').send({ bikeId: bike.id, durationHours });
}

/** Shares a new bike, which has no fix yet, for one hour. */
export async function createTestShare(server) {
  const { owner, tracker, bike } = await createTestBike(server);
  const { body: share } = await requestShare(owner, bike).expect(201);
  return { owner, tracker, bike, share };
}
