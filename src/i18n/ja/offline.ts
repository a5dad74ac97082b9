import type { Catalog } from '@/i18n/en';

export const offline: Catalog['offline'] = {
  needsConnection: 'インターネット接続が必要です。',
  requestFailed: 'うまくいきませんでした。もう一度お試しください。',
  title: 'オフライン用に保存',
  offerMessage: '圏外でも写真を見られます。',
  heading: '圏外でも安心',
  message:
    '説明文、コース、イベント、フレームはオフラインでも使えます。全スポットの写真も保存しておくと、自動で更新されます。',
  completeMessage: 'ガイド全体をこの端末に保存しました。\n接続中は自動で更新されます。',
  progress: '{{size}}中 {{percent}}%',
  status: {
    downloading: '保存中…',
    paused: '一時停止中',
    interrupted: '中断',
    diskFull: '空き容量不足',
    complete: '保存済み',
  },
  failure: {
    interrupted: 'ダウンロードが中断されました。接続が戻ると再開します。',
    diskFull: '端末の空き容量が足りません。容量を空けてから再開してください。',
  },
  download: 'ダウンロード',
  downloadWithSize: 'ダウンロード（{{size}}）',
  pause: '一時停止',
  resume: '再開',
  remove: {
    title: '保存した写真を削除',
    confirmTitle: '保存した写真を削除しますか？',
    confirmMessage: 'スポットの写真の表示には通信が必要になります。',
    confirm: '削除',
  },
};
