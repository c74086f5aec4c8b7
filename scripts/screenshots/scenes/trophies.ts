import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

/** Counts one 16 km drive for each of `scores`. */
async function recordScores(phone: PhonePage, scores: number[]): Promise<void> {
  await phone.run(({services}, driveScores) => {
    driveScores.forEach(score =>
      services.trophies.recordDrive({
        id: crypto.randomUUID(),
        endedAt: services.clock.now(),
        score,
        scoredDistanceKm: 16,
      }),
    );
  }, scores);
}

export const scenes: Record<string, Scene> = {
  async grid({phone, capture}) {
    await phone.run(preview => preview.signInLocally());
    await recordScores(phone, [70]);
    await phone.press(phone.t('home.trophyCount', {earnedCount: 1, totalCount: 4}));
    await phone.run(({services}) => services.trophies.clearAccountData());
    await capture('locked');
    await recordScores(phone, [85, 91, 96, 92, 94]);
    await capture('progress');
    await recordScores(phone, [100, 98, 97]);
    await capture('complete');
  },
};
