import { en as enPages, type Translations } from '../../../src/pages/translations/en';
import { ja as jaPages } from '../../../src/pages/translations/ja';
import { ko as koPages } from '../../../src/pages/translations/ko';
import { zh as zhPages } from '../../../src/pages/translations/zh';
import type { Language } from '../api/api-types';

type TaxonomyLabels = Pick<Translations, 'cities' | 'genres'> & { closureReasons: Translations['closures'] };

function getTaxonomyLabels({ cities, genres, closures }: Translations): TaxonomyLabels {
  return { cities, genres, closureReasons: closures };
}

const en = {
  ...getTaxonomyLabels(enPages),
  sights: 'Sights',
  location: 'Location',
  access: 'Access',
  news: 'Newest info',
  about: 'About',
  stops: 'Stops',
  venue: 'Venue',
  source: 'Source',
  localPick: 'Local pick',
  untitled: 'Name',
  everyDay: 'Daily',
  allDay: 'Open 24 hours',
  listSeparator: ', ',
  minuteSuffix: ' min',
  scanPrompt: 'Scan for a guide to this place in English.',
};

/** Text that visitors read, for the phone preview and the printed sign. It follows the app's wording. */
export const VISITOR_LABELS: Record<Language, typeof en> = {
  en,
  ja: {
    ...getTaxonomyLabels(jaPages),
    sights: '見どころ',
    location: '場所',
    access: 'アクセス',
    news: '最新情報',
    about: '概要',
    stops: '立ち寄りスポット',
    venue: '会場',
    source: '情報提供',
    localPick: '地元のおすすめ',
    untitled: '名称',
    everyDay: '毎日',
    allDay: '24時間営業',
    listSeparator: '・',
    minuteSuffix: '分',
    scanPrompt: 'スマートフォンで読み取ると、この場所の案内が見られます。',
  },
  zh: {
    ...getTaxonomyLabels(zhPages),
    sights: '看点',
    location: '位置',
    access: '交通',
    news: '最新信息',
    about: '简介',
    stops: '途经景点',
    venue: '会场',
    source: '信息来源',
    localPick: '当地人推荐',
    untitled: '名称',
    everyDay: '每天',
    allDay: '24小时开放',
    listSeparator: '、',
    minuteSuffix: '分钟',
    scanPrompt: '扫码查看本景点的中文介绍。',
  },
  ko: {
    ...getTaxonomyLabels(koPages),
    sights: '볼거리',
    location: '위치',
    access: '가는 길',
    news: '최신 정보',
    about: '소개',
    stops: '경유지',
    venue: '장소',
    source: '출처',
    localPick: '현지인 추천',
    untitled: '이름',
    everyDay: '매일',
    allDay: '24시간 영업',
    listSeparator: '·',
    minuteSuffix: '분',
    scanPrompt: '스캔하면 이곳의 한국어 안내를 볼 수 있어요.',
  },
};
