import type {Translation} from '../Translation';

export const en = {
  notificationTitle: 'Recording your drive',
  notificationBody: 'When you arrive, stop in a safe place, open the app and tap Stop.',
  finishedTitle: 'Your drive has ended',
  finishedBody: 'This notice will close by itself shortly.',
  autoStop: {
    parked: 'The car has not moved for a while, so the drive has ended.',
    noFix: 'Your location has been unavailable for a while, so the drive has ended.',
  },
};

export const ja: Translation<typeof en> = {
  notificationTitle: '運転を記録しています',
  notificationBody: '到着したら安全な場所に停車し、アプリで「運転を終える」を押してください。',
  finishedTitle: '運転の記録を終えました',
  finishedBody: 'この通知はまもなく自動で消えます。',
  autoStop: {
    parked: 'しばらく走っていないため、運転の記録を終えました。',
    noFix: 'しばらく現在地がわからないため、運転の記録を終えました。',
  },
};
