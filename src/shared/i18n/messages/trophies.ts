import type {Translation} from '../Translation';

export const en = {
  title: 'Trophies',
  earnedCount: '{{earnedCount}} of {{totalCount}} earned',
  allEarned: 'You have every trophy. Keep driving safely.',
  newTrophy: 'New trophy',
  earnedOn: 'Earned on {{date}}',
  locked: 'Not earned yet',
  noScore: 'No score yet',
  note: 'Every drive counts, shared or not. Deleting a drive does not take a trophy away.',
  firstDrive: {
    name: 'First Drive',
    criteria: 'Complete one drive',
    progress: 'No drive yet',
    next: 'Next: complete your first drive',
  },
  perfect100: {
    name: 'Perfect 100',
    criteria: 'Score 100 on one drive',
    progress: 'Best {{current}}',
    next: 'Next: score 100 on one drive',
  },
  steadyFive: {
    name: 'Steady Five',
    criteria: 'Score 80 or more on 5 drives in a row',
    progress: '{{current}} of {{target}} drives',
    next: 'Next: {{remaining}} more in a row at 80 or above',
  },
  hundredKmSafe: {
    name: 'Hundred Kilometres Safe',
    criteria: 'Drive 100 km, every drive 90 or more',
    progress: '{{current}} of {{target}} km',
    next: 'Next: {{remaining}} km more at 90 or above',
  },
};

export const ja: Translation<typeof en> = {
  title: 'トロフィー',
  earnedCount: '獲得 {{earnedCount}} / {{totalCount}}',
  allEarned: 'すべて獲得しました。\nこれからも安全運転で。',
  newTrophy: 'トロフィー獲得',
  earnedOn: '{{date}}に獲得',
  locked: 'まだ獲得していません',
  noScore: 'まだ点数がありません',
  note: '家族と共有しなかった運転も数えます。運転の記録を削除しても、トロフィーはなくなりません。',
  firstDrive: {
    name: 'はじめの一歩',
    criteria: '運転を1回記録する',
    progress: '0 / 1回',
    next: 'まずは運転を1回記録しましょう',
  },
  perfect100: {
    name: '100点満点',
    criteria: '100点を1回とる',
    progress: '最高 {{current}}点',
    next: '次の目標：100点をとる',
  },
  steadyFive: {
    name: '安定の5連続',
    criteria: '80点以上を5回続ける',
    progress: '{{current}} / {{target}}回',
    next: '次の目標：80点以上をあと{{remaining}}回',
  },
  hundredKmSafe: {
    name: '安全100キロ',
    criteria: '90点以上を続けて100km走る',
    progress: '{{current}} / {{target}} km',
    next: '次の目標：90点以上であと{{remaining}}km',
  },
};
