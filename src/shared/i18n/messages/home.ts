import type {Translation} from '../Translation';

export const en = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  stopFirst: 'Stop in a safe place before using the phone',
  enableDashcam: 'Allow the camera to use Dashcam',
  lastScore: 'Last score',
  trophyCount: '{{earnedCount}} of {{totalCount}} trophies',
  emergency: {title: 'Emergency', caption: 'Accident or breakdown help'},
  unsaved: {
    title: 'Your last drive is not saved yet',
    message: 'This phone is out of storage. Free some up, then try again.',
  },
  tiles: {
    aptitude: 'Aptitude',
    noGrade: 'Not taken yet',
    navigate: 'Home, nearby',
    unread_one: '{{count}} new',
    unread_other: '{{count}} new',
    links_one: '{{count}} link',
    links_other: '{{count}} links',
    noLinks: 'Invite or join',
    drives_one: '{{count}} drive',
    drives_other: '{{count}} drives',
  },
};

export const ja: Translation<typeof en> = {
  greeting: {
    morning: 'おはようございます\n{{name}}さん',
    afternoon: 'こんにちは、{{name}}さん',
    evening: 'こんばんは、{{name}}さん',
  },
  stopFirst: '操作は安全な場所に停車してから',
  enableDashcam: 'カメラを許可してドラレコを使う',
  lastScore: '前回の点数',
  trophyCount: 'トロフィー {{earnedCount}} / {{totalCount}}',
  emergency: {title: '緊急サポート', caption: '事故・故障のとき'},
  unsaved: {
    title: '前回の運転をまだ保存できていません',
    message: 'スマホの空き容量が足りません。空きを増やしてから、もう一度お試しください。',
  },
  tiles: {
    aptitude: '適性チェック',
    noGrade: '受けてみる',
    navigate: '自宅・周辺へ',
    unread_other: '新着 {{count}}件',
    links_other: 'つながり {{count}}件',
    noLinks: '招待・見守り',
    drives_other: '{{count}}回',
  },
};
