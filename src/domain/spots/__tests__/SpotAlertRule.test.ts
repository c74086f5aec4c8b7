import {applyOffset} from '../../geo/coordinates';
import {SpotAlertRule, spotCooldownsSchema} from '../SpotAlertRule';

const CENTER = {lat: 26.2, lng: 127.7};

function createSpot({id = 'a', eastM = 0, accidents = 10} = {}) {
  const position = applyOffset(CENTER, {eastM, northM: 0});
  return {id, name: id, ...position, radiusM: 100, accidents, year: 2025};
}

function createFix(timeSec, eastM, {northM = 0, speedKmh = 30} = {}) {
  return {
    ...applyOffset(CENTER, {eastM, northM}),
    timestampMs: timeSec * 1000,
    speedMps: speedKmh === null ? null : speedKmh / 3.6,
    headingDeg: null,
    accuracyM: 5,
  };
}

/** One fix a second, eastward at 30 km/h. */
function createPass(startSec, fromEastM = -200, toEastM = 200) {
  const stepM = 30 / 3.6;
  return Array.from({length: Math.ceil((toEastM - fromEastM) / stepM)}, (_value, index) =>
    createFix(startSec + index, fromEastM + index * stepM),
  );
}

function listAlerts(rule, fixes) {
  return fixes.flatMap(fix => {
    const {alertSpot} = rule.checkFix(fix);
    return alertSpot ? [{id: alertSpot.id, timeSec: fix.timestampMs / 1000}] : [];
  });
}

const createRule = () => new SpotAlertRule([createSpot()]);

describe('entry', () => {
  test('alerts once for a pass through a 100 m spot at 30 km/h', () => {
    expect(listAlerts(createRule(), createPass(0))).toHaveLength(1);
  });

  test('alerts when only the segment between two fixes crosses the spot', () => {
    const fixes = [createFix(0, -60, {northM: 95}), createFix(4, 60, {northM: 95})];
    expect(listAlerts(createRule(), fixes)).toEqual([{id: 'a', timeSec: 4}]);
  });

  test('gives no alert for a segment that passes outside the radius', () => {
    const fixes = [createFix(0, -60, {northM: 101}), createFix(4, 60, {northM: 101})];
    expect(listAlerts(createRule(), fixes)).toEqual([]);
  });

  test('gives no alert for a spot that was passed during a GPS outage', () => {
    expect(listAlerts(createRule(), [createFix(0, -500), createFix(120, 500)])).toEqual([]);
  });

  test('gives no alert for a spot on the line of a position jump', () => {
    expect(listAlerts(createRule(), [createFix(0, -2000), createFix(5, 2000)])).toEqual([]);
  });

  test.each([
    [10.1, 1],
    [10, 0],
    [null, 0],
  ])('at speedKmh %p gives %i alerts', (speedKmh, expectedCount) => {
    const fixes = [createFix(0, -102, {speedKmh}), createFix(1, -99, {speedKmh})];
    expect(listAlerts(createRule(), fixes)).toHaveLength(expectedCount);
  });

  test('reports a spot entered too slowly for an alert in enteredSpots', () => {
    expect(createRule().checkFix(createFix(0, 0, {speedKmh: 5}))).toEqual({
      alertSpot: null,
      enteredSpots: [createSpot()],
    });
  });

  test('gives no second alert to a car that stays inside beyond the cooldown', () => {
    const fixes = Array.from({length: 700}, (_value, timeSec) => createFix(timeSec, 0));
    expect(listAlerts(createRule(), fixes)).toHaveLength(1);
  });

  test('gives no alert for an empty spot list', () => {
    expect(listAlerts(new SpotAlertRule([]), createPass(0))).toEqual([]);
  });
});

describe('overlapping spots', () => {
  test('give one alert when entered one after the other', () => {
    const rule = new SpotAlertRule([createSpot(), createSpot({id: 'b', eastM: 190})]);
    expect(listAlerts(rule, createPass(0, -200, 400)).map(({id}) => id)).toEqual(['a']);
  });

  test('announce the spot with more accidents when entered together', () => {
    const rule = new SpotAlertRule([createSpot(), createSpot({id: 'b', accidents: 20})]);
    expect(listAlerts(rule, createPass(0)).map(({id}) => id)).toEqual(['b']);
  });

  test('do not include a spot whose circle is separate', () => {
    const rule = new SpotAlertRule([createSpot(), createSpot({id: 'b', eastM: 210})]);
    expect(listAlerts(rule, createPass(0, -200, 400)).map(({id}) => id)).toEqual(['a', 'b']);
  });
});

describe('cooldown', () => {
  test('suppresses a re-entry 2 minutes later', () => {
    expect(listAlerts(createRule(), [...createPass(0), ...createPass(120)])).toHaveLength(1);
  });

  test('alerts at 0 s and 601 s only for 99, 102, 98 m and re-entries at 599 s and 601 s', () => {
    const distancesByTimeSec = {0: 99, 1: 102, 2: 98, 3: 102, 598: 102, 599: 98, 600: 102, 601: 98};
    const fixes = Object.entries(distancesByTimeSec).map(([timeSec, distanceM]) =>
      createFix(Number(timeSec), distanceM),
    );
    expect(listAlerts(createRule(), fixes).map(({timeSec}) => timeSec)).toEqual([0, 601]);
  });

  test('survives a restart through getCooldowns', () => {
    const rule = createRule();
    listAlerts(rule, createPass(0));
    const stored = spotCooldownsSchema.parse(JSON.parse(JSON.stringify(rule.getCooldowns())));
    expect(listAlerts(new SpotAlertRule([createSpot()], stored), createPass(120))).toEqual([]);
  });

  test('ends when the clock is set back by more than 10 minutes', () => {
    expect(listAlerts(createRule(), [...createPass(86_400), ...createPass(0)])).toHaveLength(2);
  });

  test('drops expired entries at the next alert', () => {
    const rule = new SpotAlertRule([createSpot()], {removedSpot: 0});
    rule.checkFix(createFix(700, 0));
    expect(rule.getCooldowns()).toEqual({a: 700_000});
  });
});
