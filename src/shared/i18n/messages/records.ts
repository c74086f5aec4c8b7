import type {Translation} from '../Translation';

export const en = {
  drives: 'Drives',
  clips: 'Clips',
  noEvents: 'no events',
  name: {
    between: '{{from}} → {{to}}',
    within: 'In {{from}}',
    pocket: 'Pocket drive',
    dashcam: 'Dashcam drive',
  },
  week: {title: 'This week', average: 'Average', drives: 'Drives', chart: 'Average score by day'},
};

export const ja: Translation<typeof en> = {
  drives: '運転',
  clips: '動画',
  noEvents: '注意なし',
  name: {
    between: '{{from}} → {{to}}',
    within: '{{from}}内',
    pocket: 'ポケットでの運転',
    dashcam: 'ドラレコでの運転',
  },
  week: {title: '今週', average: '平均点', drives: '運転回数', chart: '日ごとの平均点'},
};
