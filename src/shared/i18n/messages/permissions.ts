import type {Translation} from '../Translation';

export const en = {
  continue: 'Continue',
  notNow: 'Not now',
  openSettings: 'Open phone settings',
  location: {
    title: 'Allow your location',
    reason:
      'Yonna Drive uses your location to measure speed and distance, warn you at accident spots and show where you are. Your routes stay on this phone.',
    blockedTitle: 'Location is turned off',
    blocked:
      'Drives cannot start without your location. In the phone’s settings, turn on Location and allow it for Yonna Drive.',
  },
  approximate: {
    title: 'Precise location is needed',
    message:
      'An approximate location cannot measure speed or distance. In the phone’s settings, turn on Precise Location for Yonna Drive.',
  },
  camera: {
    title: 'Allow the camera',
    reason:
      'Dashcam mode saves video of the moments before and after a dangerous event. It records no sound, and the video stays on this phone.',
    blockedTitle: 'The camera is turned off',
    blocked:
      'Without the camera, only Pocket mode is available. To use Dashcam, allow the camera in the phone’s settings.',
  },
  notifications: {
    title: 'Allow notifications',
    reason:
      'Yonna Drive tells you when your family shares a result. A notification never shows the score.',
    blockedTitle: 'Notifications are turned off',
    blocked:
      'New results still appear in the Family tab. To be notified, allow notifications in the phone’s settings.',
  },
};

export const ja: Translation<typeof en> = {
  continue: '次へ',
  notNow: '今はしない',
  openSettings: 'スマホの設定を開く',
  location: {
    title: '位置情報を許可してください',
    reason:
      '速度と距離を測り、事故多発地点や現在地をお知らせするために使います。走った道のりは、このスマホの中だけに保存します。',
    blockedTitle: '位置情報がオフになっています',
    blocked:
      '位置情報がないと運転の記録を始められません。スマホの設定で位置情報をオンにして、このアプリに許可してください。',
  },
  approximate: {
    title: '正確な位置情報が必要です',
    message:
      'おおよその位置では、速度や距離を測れません。スマホの設定で「正確な位置情報」をオンにしてください。',
  },
  camera: {
    title: 'カメラを許可してください',
    reason:
      '「ドラレコ」では、危ない場面の前後を動画で残します。音は録音せず、動画はこのスマホの中だけに保存します。',
    blockedTitle: 'カメラがオフになっています',
    blocked:
      'カメラなしで使えるのは「ポケット」だけです。「ドラレコ」を使うには、スマホの設定でカメラを許可してください。',
  },
  notifications: {
    title: '通知を許可してください',
    reason: 'ご家族が結果を共有したときにお知らせします。通知に点数は表示されません。',
    blockedTitle: '通知がオフになっています',
    blocked:
      '新しい結果は「家族」の画面で見られます。通知を受け取るには、スマホの設定で通知を許可してください。',
  },
};
