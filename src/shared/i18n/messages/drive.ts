import type {Translation} from '../Translation';

export const en = {
  stop: 'Stop',
  elapsed: 'Elapsed',
  events: 'Events',
  alertsOn: 'Alerts on',
  alertsOff: 'Alerts off',
  noMotion: 'No motion sensor: not scored',
  gps: {searching: 'Finding GPS', good: 'GPS good', weak: 'GPS weak', lost: 'No GPS'},
  pocket: {
    title: 'Lock the phone and put it away',
    message: 'Recording continues in your pocket or bag.',
  },
  noVoice: {
    title: 'No English voice is installed',
    message: 'Without it, accident-spot alerts and other notices cannot be spoken.',
    install: 'Install a voice',
    skip: 'Drive without voice',
  },
  startFailed: {
    locationDenied: 'Drives cannot start without your location.',
    storageFull: 'Free up storage first, so that your last drive can be saved.',
  },
  discarded: {
    title: 'Too short to score',
    message: 'This drive was not saved. A drive needs at least 1 km and 3 minutes.',
  },
  result: {
    title: 'Drive Result',
    deleted: 'This drive was deleted',
    route: 'Map of the route',
    start: 'Start',
    startMark: 'S',
    end: 'End',
    endMark: 'E',
    playClip: '{{description}}. Play the clip',
    missingMotion_one:
      'The motion sensor gave no data for {{count}} minute. That part is not scored.',
    missingMotion_other:
      'The motion sensor gave no data for {{count}} minutes. That part is not scored.',
  },
  endReason: {
    automatic:
      'This drive ended by itself, because the car had stopped or had no GPS for a long time.',
    interrupted: 'This drive was interrupted because the app closed. It is saved up to that point.',
    restored: 'This result came from your previous phone. Its route and clips stayed there.',
  },
  advice: {
    none: 'Smooth from start to finish. Keep it up.',
    notScored: 'The motion sensor gave too little data to score this drive.',
    hardBrake: 'Leave more room ahead so you can brake earlier.',
    hardAccel: 'Pull away gently and build up speed slowly.',
    sharpTurn: 'Slow down before the corner, then turn smoothly.',
    speeding: 'Set off a little earlier and keep your speed down.',
    phoneUse: 'Put the phone away, and stop safely before using it.',
  },
  deletion: {
    button: 'Delete this drive',
    title: 'Delete this drive?',
    message: 'Its route, events and clips are deleted too. This cannot be undone.',
    sharedMessage:
      'Its route, events and clips are deleted too, and your family no longer sees it. This cannot be undone.',
    done: 'Drive deleted',
  },
};

export const ja: Translation<typeof en> = {
  stop: '運転を終える',
  elapsed: '運転時間',
  events: '注意の回数',
  alertsOn: '音声案内オン',
  alertsOff: '音声案内オフ',
  noMotion: 'センサーなし：採点しません',
  gps: {searching: 'GPS 確認中', good: 'GPS 良好', weak: 'GPS 弱い', lost: 'GPS 圏外'},
  pocket: {
    title: '画面を消して\nポケットへ',
    message: 'かばんの中でも記録は続きます。',
  },
  noVoice: {
    title: '日本語の音声が入っていません',
    message: 'このままでは、事故多発地点などの音声案内が流れません。',
    install: '音声を追加する',
    skip: '音声なしで運転する',
  },
  startFailed: {
    locationDenied: '位置情報がないと、運転の記録を始められません。',
    storageFull: '前回の運転を保存するため、先にスマホの空き容量を増やしてください。',
  },
  discarded: {
    title: '短い運転でした',
    message: '1km以上、3分以上の運転を採点します。\n今回の運転は記録に残りません。',
  },
  result: {
    title: '運転の結果',
    deleted: 'この記録は削除されました',
    route: '走った道のりの地図',
    start: '出発地',
    startMark: '発',
    end: '到着地',
    endMark: '着',
    playClip: '{{description}}。動画を再生',
    missingMotion_other: 'センサーの記録が{{count}}分間途切れました。その間は採点していません。',
  },
  endReason: {
    automatic: '長い間止まっていたか、GPSが届かなかったため、自動で記録を終えました。',
    interrupted: '途中でアプリが終了したため、そこまでの運転を保存しました。',
    restored: '前のスマホから引き継いだ結果です。道のりと動画は前のスマホにあります。',
  },
  advice: {
    none: 'なめらかな運転でした。\nこの調子で続けましょう。',
    notScored: 'センサーの記録が足りず、採点できませんでした。',
    hardBrake: '車間距離を広めにとって、早めにブレーキを。',
    hardAccel: 'アクセルはやさしく、ゆっくり発進しましょう。',
    sharpTurn: '曲がる前に速度を落とし、ゆっくりハンドルを。',
    speeding: '少し早めに出発して、速度は控えめに。',
    phoneUse: 'スマホの操作は、安全な場所に停車してから。',
  },
  deletion: {
    button: '記録を削除する',
    title: 'この記録を削除しますか？',
    message: '道のり、注意の記録、動画も一緒に削除します。元には戻せません。',
    sharedMessage:
      '道のり、注意の記録、動画も一緒に削除し、ご家族からも見えなくなります。元には戻せません。',
    done: '運転の記録を削除しました',
  },
};
