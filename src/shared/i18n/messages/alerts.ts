import type {Translation} from '../Translation';

export const en = {
  speech: 'Accident spot ahead. Slow down and take care.',
  bannerTitle: 'Accident spot',
  passed: {
    title: 'Accident spots passed',
    accidents_one: '{{count}} accident, {{firstYear}}–{{lastYear}}',
    accidents_other: '{{count}} accidents, {{firstYear}}–{{lastYear}}',
    showAll: 'Show all {{total}}',
    note: 'Counted from police records. Passing a spot does not affect your score.',
  },
};

export const ja: Translation<typeof en> = {
  speech: 'この先、事故多発地点です。速度を落として、ご注意ください。',
  bannerTitle: '事故多発地点',
  passed: {
    title: '通った事故多発地点',
    accidents_other: '{{firstYear}}〜{{lastYear}}年に事故{{count}}件',
    showAll: '{{total}}か所すべて見る',
    note: '警察の事故データから集計しています。通っても点数には影響しません。',
  },
};
