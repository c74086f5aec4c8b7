import type {Translation} from '../Translation';

export const en = {
  profile: {
    caption: 'Edit your name and phone numbers',
    pending: 'Saved on this phone. It will be sent when you are online.',
    phonesTitle: 'Emergency numbers',
    noNumber: 'Not set',
  },
  driving: {
    title: 'Driving',
    defaultMode: 'Default mode',
    defaultModeCaption:
      'Pocket scores a drive with the phone put away. Dashcam also records video from a mount.',
    alertsTitle: 'Voice alerts',
    spotAlerts: 'Accident-spot alerts',
    spotListYear: 'Police data up to {{year}}',
    spotListDate: 'Police data up to {{year}}, updated {{date}}',
    volume: 'Voice volume',
    volumePercent: '{{percent}}%',
    testVoice: 'Test the voice',
    testSentence: 'This is how alerts will sound.',
    testFailed: 'Could not play the voice. Try again.',
    noVoiceTitle: 'No English voice is installed',
    noVoiceMessage: 'Until you install one, alerts appear as notifications and are not spoken.',
    installVoice: 'Install a voice',
  },
  family: {
    title: 'Family',
    shareByDefault: 'Share results by default',
    shareByDefaultCaption: 'Your family sees scores, never routes or video',
  },
  clips: {
    title: 'Dashcam clips',
    retention: 'Keep automatic clips for',
    retentionCaption: 'Protected clips, such as manual and impact clips, always stay.',
    days: '{{days}} days',
    unlimited: 'No limit',
    storage: 'Storage used',
    storageValue: '{{size}} · {{clipCount}} of {{maxClipCount}} clips',
    expireTitle_one: 'Delete {{count}} older clip?',
    expireTitle_other: 'Delete {{count}} older clips?',
    expireMessage: 'Automatic clips older than {{days}} days will be deleted now, for good.',
  },
  display: {
    title: 'Display',
    language: 'Language',
    theme: 'Theme',
    systemLanguage: 'System',
    themes: {system: 'Automatic', light: 'Light', dark: 'Dark'},
  },
  about: {
    title: 'Safety and privacy',
    safetyNotice: 'Safety notice',
    emergency: 'Accident or breakdown help',
  },
  account: {
    title: 'Account',
    transferOutCaption: 'Get a transfer code',
    transferInCaption: 'Enter a transfer code',
  },
  permissions: {
    title: 'Permissions',
    summary: '{{grantedCount}} of {{totalCount}} allowed',
    intro: 'If you only watch over family, notifications are all you need.',
    location: {
      name: 'Location',
      purpose: 'Measures speed and distance. Drives cannot start without it.',
      allow: 'Allow location',
    },
    camera: {
      name: 'Camera',
      purpose: 'Records Dashcam clips. Pocket mode works without it.',
      allow: 'Allow the camera',
    },
    notifications: {
      name: 'Notifications',
      purpose: 'Tells you when your family shares a result.',
      allow: 'Allow notifications',
    },
    status: {
      checking: 'Checking…',
      granted: 'Allowed',
      denied: 'Not allowed',
      blocked: 'Not allowed',
      approximate: 'Approximate only',
      unavailable: 'Turned off',
    },
    motionNote:
      'The motion sensor needs no permission. If it does not respond, a drive is saved without a score.',
  },
  privacy: {
    title: 'Privacy',
    phone: {
      title: 'Stays on this phone',
      routes:
        'Your routes, where each event happened, and your saved destinations. They do not move to a new phone.',
      clips: 'Dashcam clips. They have no sound, and leave the phone only if you export one.',
    },
    server: {
      title: 'The server holds',
      profile: 'Your display name, emergency numbers, sharing and alert choices, and family links.',
      results: 'The results that you share, without any location.',
      trophies:
        'Your trophies and progress. To award them, each drive’s time, score and distance are sent, shared or not. Only the totals are kept.',
    },
    family: {
      title: 'Your family sees',
      drives:
        'Your name, and for each shared drive its time, mode, score, distance and event counts.',
      aptitude: 'The grade and scores of each shared aptitude check.',
      never:
        'Never your location, routes, clips or phone numbers. Unlinking hides your past results too.',
    },
    others: {
      title: 'Other services',
      maps: 'When a detailed map is shown, Mapbox learns which area is on screen. For directions or a search, Google Maps gets the place.',
    },
  },
  transferOut: {
    title: 'Move to a new phone',
    intro:
      'A transfer code moves your account to another phone. It is also the only way back in if this phone is lost or broken.',
    issue: 'Get a transfer code',
    issueNote: 'Any code that you got earlier stops working.',
    failureTitle: 'Could not get a code',
    codeTitle: 'Your transfer code',
    codeNote:
      'Write it down and keep it away from this phone. It works once, never expires, and is not shown again.',
    secretTitle: 'Keep the code secret',
    secretMessage:
      'Anyone with this code can take over your account. No insurer, official or support desk will ask for it.',
    nextStep:
      'On the new phone, open Yonna Drive, tap “Moving from another phone?” and enter the code.',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This deletes everything',
    message: 'It cannot be undone.',
    server: 'Your name, phone numbers, trophies and shared results are deleted from the server.',
    family: 'Your family links end, and your family no longer sees your results.',
    phone: 'Every drive, clip, destination and setting on this phone is erased.',
    transferHint: 'Only changing phones? Keep your account with a transfer code.',
    offline: 'Connect to the internet to delete your account.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Your drives, clips and family links cannot be brought back.',
    confirm: 'Delete everything',
  },
};

export const ja: Translation<typeof en> = {
  profile: {
    caption: 'お名前と連絡先を変更する',
    pending: 'このスマホに保存しました。インターネットにつながったら、自動で送ります。',
    phonesTitle: '緊急時の連絡先',
    noNumber: '未登録',
  },
  driving: {
    title: '運転',
    defaultMode: 'いつも使う記録方法',
    defaultModeCaption:
      '「ポケット」は、スマホをしまったまま採点します。「ドラレコ」は、車に固定して録画もします。',
    alertsTitle: '音声案内',
    spotAlerts: '事故多発地点の案内',
    spotListYear: '{{year}}年までの事故データ',
    spotListDate: '{{year}}年までの事故データ（{{date}}更新）',
    volume: '音声の大きさ',
    volumePercent: '{{percent}}%',
    testVoice: '音声を試す',
    testSentence: 'この大きさでご案内します。',
    testFailed: '音声を再生できませんでした。もう一度お試しください。',
    noVoiceTitle: '日本語の音声が入っていません',
    noVoiceMessage: '音声を追加するまで、案内は声ではなく通知でお知らせします。',
    installVoice: '音声を追加する',
  },
  family: {
    title: '家族',
    shareByDefault: '結果を自動で共有する',
    shareByDefaultCaption: '道のりや動画は届きません',
  },
  clips: {
    title: 'ドラレコの動画',
    retention: '自動で保存した動画を残す期間',
    retentionCaption: '手動で保存した動画や強い衝撃の動画など、保護中の動画は消えません。',
    days: '{{days}}日',
    unlimited: '無期限',
    storage: '使用中の容量',
    storageValue: '{{size}} · {{clipCount}}本（最大{{maxClipCount}}本）',
    expireTitle_other: '古い動画{{count}}本を削除しますか？',
    expireMessage:
      '自動で保存してから{{days}}日を過ぎた動画を、今すぐ削除します。元には戻せません。',
  },
  display: {
    title: '表示',
    language: '言語（Language）',
    theme: '画面の色',
    systemLanguage: 'スマホと同じ',
    themes: {system: '自動', light: '明るい', dark: '暗い'},
  },
  about: {
    title: '安全とプライバシー',
    safetyNotice: '安全上のご注意',
    emergency: '事故・故障のときの手順を見る',
  },
  account: {
    title: 'アカウント',
    transferOutCaption: '引き継ぎコードを発行する',
    transferInCaption: '引き継ぎコードを入力する',
  },
  permissions: {
    title: 'アプリへの許可',
    summary: '{{totalCount}}件中{{grantedCount}}件を許可しています',
    intro: '見守るだけの方は、通知だけで十分です。',
    location: {
      name: '位置情報',
      purpose: '速度と距離を測ります。許可しないと、運転の記録を始められません。',
      allow: '位置情報を許可する',
    },
    camera: {
      name: 'カメラ',
      purpose: 'ドラレコの録画に使います。許可しなくても「ポケット」は使えます。',
      allow: 'カメラを許可する',
    },
    notifications: {
      name: '通知',
      purpose: 'ご家族からの結果をお知らせします。',
      allow: '通知を許可する',
    },
    status: {
      checking: '確認中…',
      granted: '許可しています',
      denied: '許可していません',
      blocked: '許可していません',
      approximate: 'おおよその位置のみ',
      unavailable: 'オフ',
    },
    motionNote:
      '動きのセンサーに許可は要りません。センサーが反応しないときは、採点せずに記録します。',
  },
  privacy: {
    title: 'プライバシー',
    phone: {
      title: 'このスマホの中だけにあるもの',
      routes:
        '走った道のり、急ブレーキなどがあった場所、登録した目的地。機種変更のときも引き継がれません。',
      clips: 'ドラレコの動画。音は入りません。ご自身で送らない限り、スマホの外には出ません。',
    },
    server: {
      title: 'サーバーに保存するもの',
      profile: 'お名前、緊急時の連絡先、共有と音声案内の設定、家族とのつながり。',
      results: '共有した結果。位置の情報は含みません。',
      trophies:
        'トロフィーとその進み具合。獲得できたか調べるため、共有しない運転でも日時・点数・距離を送ります。残すのは集計だけです。',
    },
    family: {
      title: 'ご家族に見えるもの',
      drives: 'お名前と、共有した運転の日時、記録方法、点数、距離、急ブレーキなどの回数。',
      aptitude: '共有した適性チェックの判定と点数。',
      never:
        '現在地、道のり、動画、電話番号は見えません。つながりを解除すると、過去の結果も見えなくなります。',
    },
    others: {
      title: 'ほかのサービス',
      maps: '詳しい地図を表示するときは、その範囲がMapboxに伝わります。道案内や検索では、その場所をGoogleマップに渡します。',
    },
  },
  transferOut: {
    title: '新しいスマホに引き継ぐ',
    intro:
      '引き継ぎコードを使うと、アカウントを別のスマホに移せます。スマホをなくしたり壊したりしたときも、このコードがないと元に戻せません。',
    issue: '引き継ぎコードを発行する',
    issueNote: '以前に発行したコードは使えなくなります。',
    failureTitle: '発行できませんでした',
    codeTitle: '引き継ぎコード',
    codeNote:
      '紙に書き写して、スマホとは別に保管してください。期限はなく、1回だけ使えます。この画面を閉じると、もう表示できません。',
    secretTitle: '他人には教えないでください',
    secretMessage:
      'コードを知られると、アカウントを乗っ取られるおそれがあります。保険会社や役所、サポート窓口がコードを聞くことはありません。',
    nextStep:
      '新しいスマホでこのアプリを開き、「機種変更の方はこちら」からコードを入力してください。',
  },
  deleteAccount: {
    title: 'アカウントの削除',
    heading: 'すべてのデータを削除します',
    message: '削除すると、元には戻せません。',
    server: 'お名前、電話番号、トロフィー、共有した結果をサーバーから削除します。',
    family: '家族とのつながりが解除され、ご家族から結果が見えなくなります。',
    phone: 'このスマホの運転の記録、動画、目的地、設定をすべて削除します。',
    transferHint: '機種変更なら、削除せずに引き継ぎコードでアカウントを移せます。',
    offline: '削除するには、インターネットに接続してください。',
    submit: 'アカウントを削除する',
    confirmTitle: '本当に削除しますか？',
    confirmMessage: '運転の記録、動画、家族とのつながりは、元に戻せません。',
    confirm: 'すべて削除する',
  },
};
