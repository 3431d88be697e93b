import { describe, expect, it } from 'vitest';
import {
  createEvent,
  createFix,
  createMovingFix,
  createRideFixes,
  runDetection,
} from '../../../../test/detectionFactories';

function createMovedEvent(seconds, northM) {
  return createEvent('moved', seconds, northM);
}

// Active from second 160 until second 600. It ends 1000 m north.
const RIDE = createRideFixes(100, 300);

describe('a moved event', () => {
  it('fires once after 90 s of shaking and a fix at 40 m', () => {
    const shakingFixes = Array.from({ length: 9 }, (_, index) =>
      createMovingFix(20 + index * 10, 2)
    );
    const items = [
      createMovedEvent(10, 2),
      ...shakingFixes,
      createMovingFix(110, 40),
      createMovingFix(120, 80),
    ];

    expect(runDetection(items)).toEqual(['moved at 110']);
  });

  it('fires when its next fix comes 10 minutes later, 400 m away', () => {
    const items = [
      createMovedEvent(10, 2),
      createFix(610, 400),
      createFix(1210, 400),
    ];

    expect(runDetection(items)).toEqual(['moved at 610']);
  });

  it('fires at once when its own location is over 30 m away', () => {
    expect(runDetection([createMovedEvent(10, 31)])).toEqual(['moved at 10']);
  });

  it('does not fire within 30 m', () => {
    expect(runDetection([createMovedEvent(10, 29), createFix(20, 29)])).toEqual(
      []
    );
  });

  it('does not fire within the accuracy of the fix', () => {
    const items = [
      createMovedEvent(10, 0),
      createFix(20, 60, { accuracyM: 80 }),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('is cleared by a nearby fix 5 minutes after the last motion', () => {
    const items = [
      createMovedEvent(10, 0),
      createFix(310, 5),
      createFix(320, 100),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('stays pending while motion continues', () => {
    const items = [
      createMovedEvent(10, 0),
      createMovingFix(200, 2),
      createFix(499, 5),
      createFix(510, 100),
    ];

    expect(runDetection(items)).toEqual(['moved at 510']);
  });

  it('adds up small displacements', () => {
    const items = [
      createMovedEvent(10, 0),
      createFix(400, 20),
      createMovedEvent(1000, 20),
      createFix(1010, 40),
    ];

    expect(runDetection(items)).toEqual(['moved at 1010']);
  });

  it('fires once in a parked period', () => {
    const items = [
      createMovedEvent(10, 40),
      createFix(309, 40),
      createMovedEvent(320, 100),
    ];

    expect(runDetection(items)).toEqual(['moved at 10']);
  });

  it('measures from the new parked fix after 5 minutes without motion', () => {
    const items = [
      createMovedEvent(10, 40),
      createFix(310, 40),
      createMovedEvent(400, 45),
      createMovingFix(410, 80),
    ];

    expect(runDetection(items)).toEqual(['moved at 10', 'moved at 410']);
  });
});

describe('a moved event around a ride', () => {
  it('fires on the fix that starts the ride', () => {
    const nearbyFixes = [10, 40].map(seconds =>
      createMovingFix(seconds, 10, 5)
    );
    const items = [
      createMovedEvent(5, 0),
      ...nearbyFixes,
      createMovingFix(70, 40, 5),
    ];

    expect(runDetection(items)).toEqual(['moved at 70']);
  });

  it('is cleared by the start of the ride', () => {
    const nearbyFixes = [10, 40, 70].map(seconds =>
      createMovingFix(seconds, 10, 5)
    );
    const items = [
      createMovedEvent(5, 0),
      ...nearbyFixes,
      createFix(80, 100),
      createFix(900, 200),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('does not fire while the ride is active', () => {
    expect(runDetection([...RIDE, createMovedEvent(599, 1100)])).toEqual([]);
  });

  it('stays pending in the 5 minutes after the last riding fix', () => {
    const items = [
      ...RIDE,
      createFix(310, 1000),
      createMovedEvent(540, 1000),
      createFix(910, 1300),
    ];

    expect(runDetection(items)).toEqual(['moved at 910']);
  });

  it('does not fire for a bike that is locked after the ride and stays there', () => {
    const items = [
      ...RIDE,
      createMovedEvent(330, 1000),
      createFix(340, 1000),
      createFix(940, 1005),
      createFix(1540, 1100),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('is cleared when the ride resumes after a stop', () => {
    const items = [
      ...RIDE,
      createMovedEvent(400, 1000),
      ...createRideFixes(410, 450, 1000),
      createFix(460, 1200),
      createFix(1060, 1300),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('measures from the end of the ride', () => {
    const items = [
      ...RIDE,
      createFix(310, 1000),
      createMovedEvent(700, 1002),
      createFix(710, 1040),
    ];

    expect(runDetection(items)).toEqual(['moved at 710']);
  });

  it('fires when the tracker was silent after the ride', () => {
    const items = [...RIDE, createMovedEvent(700, 1002), createFix(1300, 1400)];

    expect(runDetection(items)).toEqual(['moved at 1300']);
  });

  it('does not fire where the bike stopped after its last moving fix', () => {
    const items = [...RIDE, createFix(900, 1045), createMovedEvent(1000, 1046)];

    expect(runDetection(items)).toEqual([]);
  });
});

describe('a late moved event', () => {
  it('fires with its own time when the newest fix is over 30 m from it', () => {
    expect(runDetection([createFix(100, 40), createMovedEvent(50, 0)])).toEqual(
      ['moved at 50']
    );
  });

  it('stays pending when the newest fix is near it', () => {
    const items = [
      createFix(100, 5),
      createMovedEvent(50, 0),
      createFix(110, 40),
    ];

    expect(runDetection(items)).toEqual(['moved at 110']);
  });

  it('fires when it is dated before the ride became active', () => {
    expect(runDetection([...RIDE, createMovedEvent(95, 0)])).toEqual([
      'moved at 95',
    ]);
  });

  it('does not fire when it is dated during the current ride', () => {
    expect(runDetection([...RIDE, createMovedEvent(200, 500)])).toEqual([]);
  });

  it('does not fire when it is dated during the ride that has ended', () => {
    expect(
      runDetection([...RIDE, createFix(900, 1000), createMovedEvent(200, 500)])
    ).toEqual([]);
  });

  it('does not fire again for the previous parked period', () => {
    const items = [
      createMovedEvent(95, 0),
      ...RIDE,
      createFix(900, 1000),
      createMovedEvent(90, 0),
    ];

    expect(runDetection(items)).toEqual(['moved at 110']);
  });

  it('leaves the current parked period able to fire', () => {
    const items = [
      ...RIDE,
      createFix(900, 1000),
      createMovedEvent(95, 0),
      createMovedEvent(950, 1040),
    ];

    expect(runDetection(items)).toEqual(['moved at 95', 'moved at 950']);
  });
});

describe('displacement without a moved event', () => {
  it('is measured from the last ride fix when the next fix comes hours later', () => {
    const items = [
      ...RIDE,
      createFix(9000, 1450),
      createFix(9600, 1900),
      createFix(10_200, 1900),
    ];

    expect(runDetection(items)).toEqual(['moved at 10200']);
  });

  it('fires on the second consecutive stationary fix over 500 m away', () => {
    const items = [
      createFix(600, 501),
      createFix(1200, 501),
      createFix(1800, 501),
    ];

    expect(runDetection(items)).toEqual(['moved at 1200']);
  });

  it('does not fire on separate GPS jumps', () => {
    const items = [
      createFix(600, 900),
      createFix(1200, 0),
      createFix(1800, 900),
    ];

    expect(runDetection(items)).toEqual([]);
  });

  it('fires when the bike reappears far from the end of its ride', () => {
    const items = [...RIDE, createFix(4000, 9000), createFix(4600, 9000)];

    expect(runDetection(items)).toEqual(['moved at 4600']);
  });
});
