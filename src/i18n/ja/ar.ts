import type { Catalog } from '@/i18n/en';

export const ar: Catalog['ar'] = {
  access: {
    undetermined: {
      title: 'かざして、まわりを見てみよう',
      message:
        'カメラ・位置情報・モーションセンサーを使って、近くのスポットを風景に重ねて表示します。録画や送信はしません。',
    },
    cameraDenied: {
      title: 'カメラが許可されていません',
      message: '目の前の風景にスポットを表示するには、設定でカメラを許可してください。',
    },
    locationDenied: {
      title: '位置情報が許可されていません',
      message: 'スポットの方角と距離を表示するには、設定で位置情報を許可してください。',
    },
    servicesOff: {
      title: '位置情報サービスがオフです',
      message: '端末の設定で位置情報サービスをオンにしてから、戻ってきてください。',
    },
  },
  mode: {
    walking: '徒歩',
    driving: 'ドライブ',
  },
  switchMode: {
    walking: '徒歩モード。ドライブに切り替える',
    driving: 'ドライブモード。徒歩に切り替える',
  },
  range: {
    label: '表示範囲',
    widen: '範囲を広げる',
    narrow: '範囲を狭める',
  },
  savedLocation: '保存した場所',
  allGenres: 'すべて',
  genreFilter: 'ジャンルで絞り込む：{{genre}}',
  cardinal: {
    n: '北',
    e: '東',
    s: '南',
    w: '西',
  },
  group: {
    open: 'この方向にあと{{count}}件',
    title: 'この方向のほかのスポット',
  },
  list: {
    title: '周辺のスポット',
    clockPosition: '{{hour}}時の方向',
  },
  status: {
    locating: {
      title: '現在地を確認しています…',
      message: '数秒お待ちください。',
    },
    timeout: {
      title: '現在地をまだ確認できません',
      message: '屋外や、高い建物から離れた場所でお試しください。',
    },
    ground: {
      title: 'スマホを立ててください',
      message: 'カメラが地面を向いています。',
    },
    sky: {
      title: 'スマホを正面に向けてください',
      message: 'カメラが空を向いています。',
    },
  },
  empty: {
    title: '{{rangeKm}} km以内にスポットがありません',
    widen: '範囲を{{rangeKm}} kmに広げる',
    maxRangeTitle: '{{rangeKm}} km以内にスポットがありません',
    clearGenre: 'すべてのジャンルを表示',
    browse: 'スポット一覧を見る',
  },
  notice: {
    passenger: 'ドライブモードは同乗者向けです。運転中は使わないでください。',
    approximate: 'おおよその位置情報を使用中です。正確な位置情報をオンにしてください。',
    weakSignal: 'GPSの電波が弱く、方角がずれることがあります。',
    calibration: 'スマホを8の字に動かして、コンパスを調整してください。',
    cameraFailed: 'カメラを起動できませんでした。',
    noCompass: 'コンパスが使えないため、一覧で表示しています。矢印は上が北です。',
    motionDenied: 'モーションセンサーが許可されていないため、一覧で表示しています。',
    dismiss: 'OK',
  },
};
