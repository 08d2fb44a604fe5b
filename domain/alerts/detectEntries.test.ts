import { millisecondsInMinute } from 'date-fns/constants';

import { buildPosition, buildSquareRing, buildSquareZone, getPoint } from '../../testing/alerts/geometry';
import { createZoneIndex } from '../zones/zoneIndex';
import { detectEntries, INITIAL_ENTRY_STATE } from './detectEntries';

/** Returns a function that handles a position at `minute`, and returns the ids of the alerted zones. */
function createDetector(zones = [buildSquareZone()]) {
  const index = createZoneIndex(zones);
  let state = INITIAL_ENTRY_STATE;
  return (eastMeters, minute = 0, overrides = {}) => {
    const now = minute * millisecondsInMinute;
    const result = detectEntries(
      buildPosition(eastMeters, { measuredAt: now, ...overrides }),
      index,
      state,
      now,
    );
    state = result.state;
    return result.alerts.map(({ id }) => id);
  };
}

describe('entry', () => {
  it('alerts on the first position that is inside by more than its accuracy', () => {
    expect(createDetector()(85)).toEqual(['zone-1']);
  });

  it('needs three consecutive positions that are inside by less than their accuracy', () => {
    const detect = createDetector();

    expect([detect(95, 0), detect(95, 0.1), detect(95, 0.2)]).toEqual([[], [], ['zone-1']]);
  });

  it('restarts the count after a position outside', () => {
    const detect = createDetector();

    expect([detect(95, 0), detect(95, 0.1), detect(105, 0.2), detect(95, 0.3)].flat()).toEqual([]);
  });

  it('counts simultaneous positions once', () => {
    const detect = createDetector();

    expect([detect(95), detect(95), detect(95)].flat()).toEqual([]);
  });

  it('ignores a position less accurate than 50 m', () => {
    expect(createDetector()(0, 0, { accuracyMeters: 51 })).toEqual([]);
  });

  it('ignores a cached position, even when it is delivered twice', () => {
    const detect = createDetector();

    expect([detect(0, 2, { measuredAt: 0 }), detect(0, 2.1, { measuredAt: 0 })].flat()).toEqual([]);
  });
});

describe('repetition', () => {
  it('does not alert again while the user stays inside', () => {
    const detect = createDetector();
    detect(0);

    expect([detect(0, 31), detect(0, 120), detect(0, 240)].flat()).toEqual([]);
  });

  it('does not alert again when the position drifts across the boundary', () => {
    const detect = createDetector();
    detect(0);

    expect([detect(120, 40), detect(80, 41)].flat()).toEqual([]);
  });

  it('does not alert late for an entry made during the cooldown', () => {
    const detect = createDetector();
    detect(0);

    expect([detect(200, 10), detect(0, 29), detect(0, 35)].flat()).toEqual([]);
  });

  it('alerts on a new entry exactly 30 minutes after the last alert', () => {
    const detect = createDetector();
    detect(0);
    detect(200, 10);

    expect(detect(0, 30)).toEqual(['zone-1']);
  });

  it('alerts the next day although the exit was never observed', () => {
    const detect = createDetector();
    detect(0);

    expect(detect(0, 24 * 60)).toEqual(['zone-1']);
  });
});

describe('a wrong clock', () => {
  it('alerts from the second position when the clock is an hour ahead of the positions', () => {
    const detect = createDetector();

    expect([detect(0, 60, { measuredAt: 0 }), detect(0, 60.5, { measuredAt: 30_000 })]).toEqual([
      [],
      ['zone-1'],
    ]);
  });

  it('limits the cooldown to 30 minutes after the clock moves back a day', () => {
    const detect = createDetector();
    detect(0, 24 * 60);
    detect(200, 0);

    expect([detect(0, 29), detect(200, 30), detect(0, 31)]).toEqual([[], [], ['zone-1']]);
  });
});

describe('shapes', () => {
  it('does not alert in an exclusion', () => {
    const zone = buildSquareZone({ exclusions: [{ polygon: buildSquareRing(0, 30) }] });

    expect(createDetector([zone])(0)).toEqual([]);
  });

  it('alerts in the arm of a concave zone, and not in its notch', () => {
    const corners = [
      [-100, -100],
      [100, -100],
      [100, 100],
      [40, 100],
      [40, -50],
      [-40, -50],
      [-40, 100],
      [-100, 100],
    ];
    const detect = createDetector([
      buildSquareZone({ polygon: corners.map(([east, north]) => getPoint(east, north)) }),
    ]);

    expect([detect(0), detect(70)]).toEqual([[], ['zone-1']]);
  });

  it('alerts once for each of two overlapping zones', () => {
    const detect = createDetector([
      buildSquareZone(),
      buildSquareZone({ id: 'zone-2', polygon: buildSquareRing(150, 100) }),
    ]);

    expect([detect(0), detect(75), detect(150)]).toEqual([['zone-1'], ['zone-2'], []]);
  });

  it('follows a boundary of 200 points', () => {
    const polygon = Array.from({ length: 200 }, (_, index) =>
      getPoint(100 * Math.cos((index * Math.PI) / 100), 100 * Math.sin((index * Math.PI) / 100)),
    );
    const detect = createDetector([buildSquareZone({ polygon })]);

    expect([detect(102), detect(88)]).toEqual([[], ['zone-1']]);
  });
});
