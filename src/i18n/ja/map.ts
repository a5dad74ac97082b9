import type { Catalog } from '@/i18n/en';

export const map: Catalog['map'] = {
  zoomIn: '拡大',
  zoomOut: '縮小',
  locate: '現在地を表示',
  cluster: 'スポット{{pinCount}}件。拡大して表示',
  attribution: '略図 · © OpenStreetMap',
  outsideSchematic: 'この地図の範囲外です',
};
