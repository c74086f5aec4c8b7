import type {Translation} from '../Translation';

export const en = {
  welcome: {
    free: 'Free for everyone in Okinawa',
    signIn: 'Agree and sign in',
    signingIn: 'Signing in…',
    failureTitle: 'Could not sign in',
    transfer: 'Moving from another phone?',
    privacy: 'Privacy',
  },
  failure: {
    offline: 'This phone is offline. Connect to the internet and try again.',
    timeout: 'The server took too long to answer. Check your connection and try again.',
    unreachable: 'Could not reach the server. Check your connection and try again.',
    keystore: 'Could not open this phone’s secure storage. Unlock or restart it and try again.',
    rateLimited: 'There have been too many attempts. Wait a while and try again.',
    refused: 'Something went wrong. Wait a moment and try again.',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you typed will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  profile: {
    setupTitle: 'About you',
    setupIntro: 'Only your name is needed. You can change all of this later in Settings.',
    setupSubmit: 'Continue',
    editTitle: 'Name and phone numbers',
    saved: 'Saved',
    displayName: 'Display name',
    displayNameHint: 'Your linked family sees this name. A nickname is fine.',
    phonesTitle: 'Emergency numbers (optional)',
    phonesIntro: 'After an accident or a breakdown, you can call these with one tap.',
    insurerPhone: 'Insurer',
    insurerPhoneHint: 'The accident line on your insurance policy',
    agentPhone: 'Agent',
    agentPhoneHint: 'The agent who handles your insurance',
    roadServicePhone: 'Road service',
    roadServicePhoneHint: 'For example, JAF is #8139',
    error: {
      required: 'Enter your name.',
      tooLong: 'Use {{maxLength}} characters or fewer.',
      invalidPhoneNumber: 'Enter one phone number, in digits only.',
    },
  },
  transferIn: {
    title: 'Move to this phone',
    intro:
      'On your old phone, open Settings and choose “Move to a new phone”. Then enter the transfer code here.',
    code: 'Transfer code',
    codeHint: '16 letters and digits. Spaces and hyphens do not matter.',
    submit: 'Move my account',
    failureTitle: 'Could not finish the move',
    done: 'Your account is now on this phone',
    error: {
      wrongLength: 'The code has 16 characters. Check that none is missing or extra.',
      invalidCharacter: 'Check each character. A code has no symbols and no 0, O, 1, I or L.',
      unknownCode: 'This code is mistyped, already used or replaced by a newer one.',
      ownCode: 'This is this phone’s own code. Enter it on your new phone.',
    },
    replace: {
      title: 'Replace this phone’s account?',
      message:
        'This phone already has an account. It will be deleted, with its family links, trophies and shared results. The drives and clips on this phone stay.',
      confirm: 'Delete it and move',
    },
  },
  transferScope: {
    title: 'What moves',
    moves: 'Your name, phone numbers, family links, trophies and shared results move.',
    stays: 'Routes, clips, destinations and unshared results stay on the old phone.',
  },
  moved: {
    accountMoved: {
      title: 'Your account has moved',
      message: 'It is now on another phone. The drives and clips on this phone are still here.',
    },
    accountDeleted: {
      title: 'This phone is no longer connected',
      message:
        'Its account was deleted or can no longer be verified. The drives and clips on this phone are still here.',
    },
    transfer: 'Enter a transfer code',
    transferCaption: 'Bring your account to this phone',
    startOver: 'Start with a new account',
    startOverCaption: 'Keep using the drives and clips here',
    erase: 'Erase this phone’s data',
    eraseCaption: 'Before you sell or give away the phone',
    eraseTitle: 'Erase this phone’s data?',
    eraseMessage:
      'All drives, clips, destinations and settings on this phone will be erased for good. An account on another phone is not affected.',
    eraseConfirm: 'Erase',
    eraseDone: 'This phone’s data has been erased',
    eraseFailed: 'Could not erase everything. Try again.',
  },
  deleting: {
    title: 'Deleting your account…',
    message: 'If you close the app, the deletion continues the next time you open it.',
    offlineTitle: 'Waiting for a connection',
    done: 'Your account has been deleted',
    offlineMessage: 'Your account will be deleted as soon as this phone is online.',
  },
};

export const ja: Translation<typeof en> = {
  welcome: {
    free: '沖縄のみなさま、どなたでも無料',
    signIn: '同意してはじめる',
    signingIn: '接続しています…',
    failureTitle: 'はじめられませんでした',
    transfer: '機種変更の方はこちら',
    privacy: 'プライバシー',
  },
  failure: {
    offline: 'インターネットにつながっていません。接続してから、もう一度お試しください。',
    timeout: '時間内に応答がありませんでした。電波のよい場所で、もう一度お試しください。',
    unreachable: '通信できませんでした。電波のよい場所で、もう一度お試しください。',
    keystore:
      'スマホの中の登録情報を読み込めませんでした。ロックを解除するか再起動して、もう一度お試しください。',
    rateLimited: '何度も続けて試したため、今は使えません。しばらくしてからお試しください。',
    refused: '問題が起きました。少し待ってから、もう一度お試しください。',
  },
  discard: {
    title: '保存せずに戻りますか？',
    message: '入力した内容は消えます。',
    confirm: '保存せずに戻る',
    cancel: '入力を続ける',
  },
  profile: {
    setupTitle: 'お名前と連絡先',
    setupIntro: 'お名前だけで、はじめられます。どれも、あとから「設定」で変更できます。',
    setupSubmit: '次へ',
    editTitle: 'お名前と連絡先',
    saved: '保存しました',
    displayName: 'お名前',
    displayNameHint: 'ご家族に表示されます。呼び名でも大丈夫です。',
    phonesTitle: '緊急時の連絡先（任意）',
    phonesIntro: '事故や故障のときに、すぐ電話できます。',
    insurerPhone: '保険会社',
    insurerPhoneHint: '保険証券にある事故受付の番号',
    agentPhone: '代理店',
    agentPhoneHint: '保険を契約した代理店の番号',
    roadServicePhone: 'ロードサービス',
    roadServicePhoneHint: '例：JAFは #8139',
    error: {
      required: 'お名前を入力してください。',
      tooLong: '{{maxLength}}文字以内で入力してください。',
      invalidPhoneNumber: '電話番号を1つ、数字で入力してください。',
    },
  },
  transferIn: {
    title: 'このスマホに引き継ぐ',
    intro:
      '前のスマホで「設定」の「新しいスマホに引き継ぐ」を開き、引き継ぎコードを発行して、ここに入力してください。',
    code: '引き継ぎコード',
    codeHint: '英数字16文字です。「-」は省けます。',
    submit: '引き継ぐ',
    failureTitle: '引き継ぎを完了できませんでした',
    done: 'このスマホに引き継ぎました',
    error: {
      wrongLength: 'コードは16文字です。足りない文字や余分な文字がないか、確かめてください。',
      invalidCharacter: '文字を確かめてください。記号と 0、O、1、I、L はコードに含まれません。',
      unknownCode: 'コードが違うか、すでに使われたコード、または発行し直す前の古いコードです。',
      ownCode: 'このスマホで発行したコードです。新しいスマホで入力してください。',
    },
    replace: {
      title: 'アカウントを入れ替えますか？',
      message:
        'このスマホには別のアカウントがあります。そのアカウントは、家族とのつながり、トロフィー、共有した結果とともに削除されます。このスマホの運転の記録と動画は残ります。',
      confirm: '削除して引き継ぐ',
    },
  },
  transferScope: {
    title: '引き継げるもの',
    moves: 'お名前、電話番号、家族とのつながり、トロフィー、共有した結果を引き継げます。',
    stays: '走った道のり、動画、目的地、共有していない結果は引き継げず、前のスマホに残ります。',
  },
  moved: {
    accountMoved: {
      title: '引き継ぎが済んでいます',
      message: '別のスマホに引き継がれました。\n運転の記録と動画は、ここに残っています。',
    },
    accountDeleted: {
      title: 'アカウントを確認できません',
      message: '削除されたか、使えなくなっています。\n運転の記録と動画は、ここに残っています。',
    },
    transfer: '引き継ぎコードを入力する',
    transferCaption: 'アカウントをこのスマホに戻します',
    startOver: '新しいアカウントではじめる',
    startOverCaption: '運転の記録と動画はそのまま使えます',
    erase: 'このスマホのデータを削除する',
    eraseCaption: 'スマホを手放す前に',
    eraseTitle: 'データを削除しますか？',
    eraseMessage:
      'このスマホの運転の記録、動画、目的地、設定をすべて削除します。元には戻せません。別のスマホのアカウントには影響しません。',
    eraseConfirm: '削除する',
    eraseDone: 'このスマホのデータを削除しました',
    eraseFailed: '一部のデータを削除できませんでした。もう一度お試しください。',
  },
  deleting: {
    title: 'アカウントを削除しています…',
    message: 'アプリを閉じても、次に開いたときに\n続きから削除します。',
    offlineTitle: '接続待ちです',
    done: 'アカウントを削除しました',
    offlineMessage: 'インターネットにつながったら、\nすぐにアカウントを削除します。',
  },
};
