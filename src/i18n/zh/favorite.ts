import type { Catalog } from '@/i18n/en';

export const favorite: Catalog['favorite'] = {
  removed: '已取消收藏',
  saveFailed: '保存失败，请检查手机的可用空间。',
  undo: '撤销',
  empty: {
    title: '还没有收藏',
    message: '在想去的景点上点按 ♡',
    action: '浏览景点',
  },
  unavailable: {
    badge: '暂不可用',
    unknownName: '您收藏的景点',
    message: '重新上线后会恢复显示。',
  },
  location: {
    title: '已保存的位置',
    emptyTitle: '还没有保存位置',
    emptyMessage: '保存酒店或停车位置，返回时不迷路。',
    usage: '已保存 {{savedCount}} / {{maxCount}} 个',
    saveSpot: '保存位置',
    savePosition: '保存当前位置',
    label: '名称',
    suggestions: {
      hotel: '我的酒店',
      parking: '停车位置',
      meeting: '集合地点',
    },
    saved: '位置已保存',
    savedState: '已保存',
    here: '就在这里',
    rename: '重命名',
    delete: '删除',
    deleted: '已删除“{{label}}”',
    limitReached: '最多可保存{{maxCount}}个位置，请先删除不需要的位置。',
    notSynced: '未同步',
    notSyncedNotice: '账号最多可保存{{maxCount}}个位置，其余位置会保留在本机，有空位后再同步。',
  },
  position: {
    accuracy: '定位误差约{{distance}}',
    undetermined: '请允许访问位置信息，以保存当前位置。',
    denied: '尚未允许访问位置信息。',
    servicesOff: '请开启定位服务，以保存当前位置。',
    timeout: '暂时无法定位，请到室外试试。',
  },
};
