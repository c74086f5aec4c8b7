import type {AptitudeResult} from '../../src/domain/aptitude/aptitudeResult';
import {DAY_MS, HOUR_MS} from '../../src/domain/units';
import type {Services} from '../../src/services/createServices';
import type {FakeClock} from '../fakes/FakeClock';
import type {DriveSimulator, InjectedEvent} from '../simulation/DriveSimulator';
import {SAMPLE_ROUTE} from '../simulation/sampleRoute';

const EVENT_SPACING_KM = 1.2;

const SAMPLE_DRIVES: {hoursAgo: number; events: InjectedEvent[]}[] = [
  {hoursAgo: 12 * 24 + 3, events: ['hardBrake', 'speeding', 'hardAccel']},
  {hoursAgo: 10 * 24 + 6, events: ['phoneUse', 'hardBrake']},
  {hoursAgo: 8 * 24 + 1, events: ['hardBrake']},
  {hoursAgo: 6 * 24 + 2, events: ['sharpTurn']},
  {hoursAgo: 5 * 24 + 5, events: ['phoneUse', 'speeding', 'hardBrake']},
  {hoursAgo: 3 * 24 + 4, events: ['hardAccel']},
  {hoursAgo: 2 * 24 + 1, events: []},
  {hoursAgo: 24 + 2, events: ['hardBrake', 'hardBrake']},
];

const SAMPLE_CHECKS: (Omit<AptitudeResult, 'id' | 'takenAt' | 'shared'> & {daysAgo: number})[] = [
  {
    daysAgo: 68,
    grade: 'C',
    cognitionScore: 62,
    visualScore: 60,
    medianReactionMs: 810,
    accuracyPercent: 90,
  },
  {
    daysAgo: 39,
    grade: 'B',
    cognitionScore: 71,
    visualScore: 70,
    medianReactionMs: 750,
    accuracyPercent: 95,
  },
  {
    daysAgo: 5,
    grade: 'B',
    cognitionScore: 78,
    visualScore: 80,
    medianReactionMs: 720,
    accuracyPercent: 100,
  },
];

/**
 * Gives a signed-in phone two weeks of history. The drives go through the real recorder, so their
 * scores and trophies are real results. Keep the phone offline meanwhile: simulated minutes would
 * time out its requests.
 */
export async function recordSampleHistory(
  {recorder, aptitudeResults}: Services,
  clock: FakeClock,
  simulator: DriveSimulator,
): Promise<void> {
  const now = clock.now();
  const setTime = (time: number): void => clock.shiftWallClock(time - clock.now());

  for (const [driveIndex, {hoursAgo, events}] of SAMPLE_DRIVES.entries()) {
    setTime(now - hoursAgo * HOUR_MS);
    const startKm = simulator.odometerKm;
    simulator.followRoute(driveIndex % 2 === 0 ? SAMPLE_ROUTE.toReversed() : SAMPLE_ROUTE);
    await recorder.startDrive('pocket');
    for (const [eventIndex, type] of events.entries()) {
      await simulator.runToOdometer(startKm + (eventIndex + 1) * EVENT_SPACING_KM);
      simulator.inject(type);
    }
    await simulator.runUntilParked();
    recorder.stopDrive();
    recorder.acknowledgeOutcome();
  }
  setTime(now);
  simulator.moveTo(SAMPLE_ROUTE[0]);

  for (const {daysAgo, ...scores} of SAMPLE_CHECKS) {
    aptitudeResults.save({
      ...scores,
      id: crypto.randomUUID(),
      takenAt: now - daysAgo * DAY_MS,
      shared: false,
    });
  }
}
