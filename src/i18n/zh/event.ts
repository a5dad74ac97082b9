import type { Catalog } from '@/i18n/en';

export const event: Catalog['event'] = {
  month: '月份',
  allMonths: '全部月份',
  ongoing: '进行中',
  ended: '本活动已结束。',
  date: '日期',
  startDate: '开始',
  endDate: '结束',
  about: '活动介绍',
  venue: '地点',
  source: '信息来源',
  thisWeek: '本周活动',
  atSpot: '在此举办的活动',
  empty: {
    title: '暂无即将举办的活动',
    message: '节庆和展览公布后会显示在这里。',
    action: '刷新',
  },
  noMatches: {
    title: '没有符合条件的活动',
    message: '换个城市或月份试试。',
    action: '显示全部活动',
  },
};
