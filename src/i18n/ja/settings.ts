import type { Catalog } from '@/i18n/en';

export const settings: Catalog['settings'] = {
  signInHint: 'いいね・お気に入りの同期に',
  syncedAt: '最終同期 {{time}}',
  syncPending: '同期待ちの変更：{{changeCount}}件',
  displayName: {
    label: '名前',
    title: '表示名',
  },
  language: {
    title: '言語',
  },
  appearance: {
    title: '外観',
    system: '端末に合わせる',
    light: 'ライト',
    dark: 'ダーク',
  },
  units: '距離の単位',
  invalidLength: '1〜{{maxLength}}文字で入力してください。',
  social: {
    title: 'SNS連携',
    connected: '連携済み',
    notConnected: '未連携',
    message: '記録されるのは連携の有無だけです。自動で投稿することはなく、連携しなくてもシェアできます。',
    connect: '{{provider}}と連携する',
    disconnect: '連携を解除',
  },
  cache: {
    title: 'キャッシュを削除',
    confirmTitle: 'キャッシュを削除しますか？',
    confirmMessage: 'ガイドを読み込み直します。お気に入り、保存した場所、オフライン用データは残ります。',
    confirm: '削除',
    cleared: 'キャッシュを削除しました',
  },
  signOut: {
    title: 'ログアウト',
    confirmTitle: 'ログアウトしますか？',
    confirmMessage: 'お気に入りと保存した場所は、次にログインしたときに戻ります。',
    confirm: 'ログアウト',
  },
  deleteAccount: {
    title: 'アカウントを削除',
    confirmTitle: 'アカウントを削除しますか？',
    confirmMessage: 'いいね、お気に入り、保存した場所がすべて削除されます。元には戻せません。',
    confirm: '削除',
    deleted: 'アカウントを削除しました',
  },
  about: {
    title: 'このアプリについて',
    version: 'バージョン {{version}}',
    privacySummary:
      '広告やアクセス解析はありません。位置情報が送信されるのは、ログイン中の「保存した場所」だけです。撮影した写真がアップロードされることはありません。',
    privacyNotice: 'プライバシーポリシー',
    creditsTitle: 'データの出典',
    credits: {
      spots: 'スポットとコース',
      map: '略地図',
      artwork: 'イラスト・もくも',
      artworkSource: 'くもじのオリジナルです。写真の出典は各写真に記載しています。',
    },
    licenses: 'オープンソースライセンス',
  },
};
