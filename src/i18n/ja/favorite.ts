import type { Catalog } from '@/i18n/en';

export const favorite: Catalog['favorite'] = {
  removed: 'お気に入りから削除しました',
  saveFailed: '保存できませんでした。端末の空き容量をご確認ください。',
  undo: '元に戻す',
  empty: {
    title: 'お気に入りはまだありません',
    message: '行きたいスポットの ♡ をタップ',
    action: 'スポットを探す',
  },
  unavailable: {
    badge: '掲載休止中',
    unknownName: '保存したスポット',
    message: '掲載が再開されると戻ります。',
  },
  location: {
    title: '保存した場所',
    emptyTitle: '保存した場所はありません',
    emptyMessage: 'ホテルや駐車場を保存しておけば、\n迷わず戻れます。',
    usage: '{{savedCount}} / {{maxCount}}件を保存中',
    saveSpot: '場所を保存',
    savePosition: '現在地を保存',
    label: '名前',
    suggestions: {
      hotel: '宿泊先',
      parking: '駐車した場所',
      meeting: '集合場所',
    },
    saved: '場所を保存しました',
    savedState: '保存済み',
    here: '現在地',
    rename: '名前を変更',
    delete: '削除',
    deleted: '「{{label}}」を削除しました',
    limitReached: '保存できる場所は{{maxCount}}件までです。不要な場所を削除してください。',
    notSynced: '未同期',
    notSyncedNotice: 'アカウントに保存できるのは{{maxCount}}件までです。残りは空きができるまでこの端末に保存されます。',
  },
  position: {
    accuracy: '誤差は約{{distance}}です',
    undetermined: '現在地を保存するには、位置情報を許可してください。',
    denied: '位置情報の利用が許可されていません。',
    servicesOff: '現在地を保存するには、位置情報サービスをオンにしてください。',
    timeout: '現在地を取得できません。屋外でお試しください。',
  },
};
