import type {Translation} from '../Translation';

export const en = {
  title: 'Data credits',
  version: 'Version {{version}}',
  intro: 'Yonna Drive is built on this open data. The publishers did not make or check the app.',
  license: 'Licence: {{license}}',
  openFailed: 'Could not open the page.',
};

export const ja: Translation<typeof en> = {
  title: 'データの出典',
  version: 'バージョン {{version}}',
  intro:
    'このアプリは次のオープンデータを利用しています。各提供元が作成・確認したアプリではありません。',
  license: 'ライセンス：{{license}}',
  openFailed: 'ページを開けませんでした。',
};
