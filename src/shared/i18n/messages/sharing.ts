import type {Translation} from '../Translation';

export const en = {
  toggle: 'Share with family',
  nameSeparator: ', ',
  audience: {
    nobody: 'No family is linked yet. Invite them in the Family tab.',
    drive:
      '{{names}} can see the score, times, distance and event counts, never the route or video.',
    aptitude: '{{names}} can see the grade and the two scores.',
  },
  status: {
    private: 'Not shared',
    waiting: 'Waiting to share',
    shared: 'Shared',
    refused: 'Could not share',
    withdrawing: 'Waiting to stop sharing',
  },
  detail: {
    waiting: 'It will be sent in a moment. Switch off to keep it to yourself.',
    waitingOffline: 'It will be sent when this phone is back online.',
    shared: 'Family members who link later will not see it.',
    refused: 'It has not reached your family. It is still saved on this phone.',
    withdrawing: 'Your family may see it until this phone is back online.',
  },
  retry: 'Retry',
};

export const ja: Translation<typeof en> = {
  toggle: '家族と共有する',
  nameSeparator: '、',
  audience: {
    nobody: '見守るご家族はまだいません。「家族」の画面から招待できます。',
    drive:
      '{{names}}に点数、日時、距離、急ブレーキなどの回数が届きます。道のりや動画は届きません。',
    aptitude: '{{names}}に判定と2つの点数が届きます。',
  },
  status: {
    private: '共有していません',
    waiting: '共有待ち',
    shared: '共有済み',
    refused: '共有できませんでした',
    withdrawing: '共有の取り消し待ち',
  },
  detail: {
    waiting: 'まもなく送ります。送りたくないときはオフにしてください。',
    waitingOffline: 'インターネットにつながったら送ります。',
    shared: 'あとからつながったご家族には表示されません。',
    refused: 'ご家族には届いていません。結果はこのスマホに残っています。',
    withdrawing: 'インターネットにつながるまでは、ご家族に表示されることがあります。',
  },
  retry: 'もう一度送る',
};
