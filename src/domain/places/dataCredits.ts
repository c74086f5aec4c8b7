import type {Language} from '../language';

export interface DataCredit {
  id: string;
  /** What the app uses the data for. */
  subject: Record<Language, string>;
  /** The line that the publisher requires. It is shown as is in every language. */
  attribution: string;
  license: string;
  url: string;
}

const PUBLIC_DATA_LICENSE = '公共データ利用規約（第1.0版）';

export const DATA_CREDITS: readonly DataCredit[] = [
  {
    id: 'accidents',
    subject: {ja: '事故多発地点', en: 'Accident-prone spots'},
    attribution: '「交通事故統計情報のオープンデータ」（警察庁）を加工して作成',
    license: PUBLIC_DATA_LICENSE,
    url: 'https://www.npa.go.jp/publications/statistics/koutsuu/opendata/index_opendata.html',
  },
  {
    id: 'openstreetmap',
    subject: {ja: '施設・道路・交差点名', en: 'Places, roads and intersection names'},
    attribution: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'medical',
    subject: {ja: '病院・診療所', en: 'Hospitals and clinics'},
    attribution:
      '「医療情報ネットのオープンデータ」（厚生労働省）を加工して作成。位置の一部は国土地理院の住所検索による',
    license: PUBLIC_DATA_LICENSE,
    url: 'https://www.mhlw.go.jp/stf/seisakunitsuite/bunya/kenkou_iryou/iryou/newpage_43373.html',
  },
  {
    id: 'fuel',
    subject: {ja: 'ガソリンスタンド', en: 'Fuel stations'},
    attribution:
      '「食品営業許可・届出」（沖縄県、CC BY 4.0）、「食品営業許可施設」（那覇市、CC BY 4.0）、「食品衛生申請等システム」（厚生労働省）をもとに Japan Food Facilities が作成したデータを加工して作成',
    license: `CC BY 4.0, ${PUBLIC_DATA_LICENSE}`,
    url: 'https://github.com/gl20percentclub/japan-food-facilities',
  },
  {
    id: 'wikidata',
    subject: {ja: '観光地', en: 'Tourist spots'},
    attribution: 'Wikidata',
    license: 'CC0 1.0',
    url: 'https://www.wikidata.org/',
  },
  {
    id: 'towns',
    subject: {ja: '町・字の境界', en: 'Town boundaries'},
    attribution:
      '「令和2年国勢調査 小地域 境界データ」（総務省統計局、政府統計の総合窓口 e-Stat）を加工して作成',
    license: '政府標準利用規約',
    url: 'https://www.e-stat.go.jp/',
  },
  {
    id: 'municipalities',
    subject: {ja: '市町村の境界・海岸線', en: 'Municipal boundaries and coastline'},
    attribution: '「国土数値情報（行政区域データ）」（国土交通省）を加工して作成',
    license: 'CC BY 4.0',
    url: 'https://nlftp.mlit.go.jp/ksj/gml/datalist/KsjTmplt-N03-2026.html',
  },
  {
    id: 'readings',
    subject: {ja: '地名のローマ字表記', en: 'Romanised place names'},
    attribution: 'Geolonia 住所データ（株式会社Geolonia、CC BY 4.0）を加工して作成',
    license: 'CC BY 4.0',
    url: 'https://github.com/geolonia/japanese-addresses',
  },
];
