import type { Catalog } from '@/i18n/en';

export const map: Catalog['map'] = {
  zoomIn: '放大',
  zoomOut: '缩小',
  locate: '显示我的位置',
  cluster: '{{pinCount}}个景点，放大查看',
  attribution: '示意图 · © OpenStreetMap',
  outsideSchematic: '不在本地图范围内',
};
