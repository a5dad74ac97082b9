import type { Catalog } from '@/i18n/en';

export const frame: Catalog['frame'] = {
  title: 'フレーム',
  filter: {
    all: 'すべて',
    mascot: 'もくもと一緒',
    scenery: '風景',
  },
  mascotFrameLabel: '{{name}}、もくもと一緒',
  downloadFailed: '一部のフレームを取得できません。',
  empty: {
    title: 'フレームはまだありません',
    message: '新しい記念フレームが届くと、ここに表示されます。',
    action: 'もう一度確認',
  },
  noMatch: {
    title: 'この種類のフレームはありません',
    action: 'すべてのフレームを見る',
  },
  permission: {
    undetermined: {
      title: '旅の記念写真を撮ろう',
      message: 'フレーム付きの撮影にカメラを使います。写真は共有しない限り送信されません。',
    },
    denied: {
      title: 'カメラが許可されていません',
      message: 'フレーム付きで撮影するには、設定でくもじにカメラの使用を許可してください。',
    },
  },
  overlay: {
    downloading: 'フレームをダウンロード中…',
    failed: 'フレームをダウンロードできません。通信状況と空き容量を確認してください。',
  },
  camera: {
    shutter: '撮影',
    flash: 'フラッシュ',
    switchToFront: '前面カメラに切り替え',
    switchToBack: '背面カメラに切り替え',
    timerOff: 'タイマー：オフ',
    timerOn: 'タイマー：{{seconds}}秒',
    timerBadge: '{{seconds}}秒',
    cancelTimer: 'タイマーを中止',
    rotationHint: '横向きに持つと大きく表示されます',
    captureFailed: '撮影できませんでした。もう一度お試しください。',
    unavailableTitle: 'カメラを起動できません',
    unavailableMessage: 'カメラを使っている他のアプリを閉じるか、カメラを切り替えてください。',
  },
  photo: {
    title: '撮影した写真',
    imageLabel: 'フレーム付きの写真',
    retake: '撮り直す',
    save: '保存',
    saved: '保存済み',
    savedMessage: '写真を保存しました',
    openSettings: '設定',
    saveDenied: '写真の保存が許可されていません。代わりに共有できます。',
    saveFailed: '保存できませんでしたが、写真は残っています。空き容量を確認して、もう一度お試しください。',
    shareFailed: '写真を共有できませんでした。もう一度お試しください。',
    loadFailed: '写真を読み込めませんでした。',
  },
  discard: {
    title: 'この写真を破棄しますか？',
    message: 'この写真はまだ保存されていません。',
    confirm: '破棄',
  },
  luckyTitle: '大吉ショット！',
  fortune: {
    luck: 'もくもが幸運を運んできました。',
    encounter: 'この先に、すてきなご縁が待っています。',
    wish: '願いごとは、出雲の神さまに届いています。',
    food: '今日は、おいしいものに出会えそう。',
    detour: '寄り道の先に、いちばんの景色あり。',
  },
};
