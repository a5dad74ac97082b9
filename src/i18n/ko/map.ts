import type { Catalog } from '@/i18n/en';

export const map: Catalog['map'] = {
  zoomIn: '확대',
  zoomOut: '축소',
  locate: '내 위치 보기',
  cluster: '명소 {{pinCount}}곳. 확대해서 보기',
  attribution: '약도 · © OpenStreetMap',
  outsideSchematic: '이 지도의 범위 밖이에요',
};
