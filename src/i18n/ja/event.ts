import type { Catalog } from '@/i18n/en';

export const event: Catalog['event'] = {
  month: '開催月',
  allMonths: '全期間',
  ongoing: '開催中',
  ended: 'このイベントは終了しました。',
  date: '開催日',
  startDate: '開始',
  endDate: '終了',
  about: 'イベントについて',
  venue: '会場',
  source: '情報の出典',
  thisWeek: '今週のイベント',
  atSpot: 'ここで開かれるイベント',
  empty: {
    title: '開催予定のイベントはありません',
    message: 'お祭りや展覧会の予定が決まると、ここに表示されます。',
    action: '最新の情報を確認',
  },
  noMatches: {
    title: '条件に合うイベントがありません',
    message: 'エリアや月を変えてみてください。',
    action: 'すべてのイベントを表示',
  },
};
