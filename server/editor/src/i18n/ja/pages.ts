import type { pages as english } from '../en/pages';
import type { Translation } from '../translation';

export const pages: Translation<typeof english> = {
  dashboard: {
    title: 'ホーム',
    publishedSuffix: '件を公開中',
    attention: '確認が必要な項目',
    recent: '最近の更新',
    complete: '確認が必要な項目はありません',
    completeDescription: 'すべて翻訳され、公開されています。',
    kinds: {
      unpublished_spot: '非公開のスポットを含む{{collection}}',
      missing_translation: '未翻訳の項目がある{{collection}}',
      missing_photo: '写真のない{{collection}}',
      draft: '下書きの{{collection}}',
    },
    effects: {
      unpublished_spot: 'アプリではそのスポットが省かれます',
      missing_translation: '代わりに英語か日本語で表示されます',
      missing_photo: '代わりにジャンルのアイコンが表示されます',
      draft: 'アプリにはまだ表示されていません',
    },
  },
  closures: {
    title: '休業のお知らせ',
    new: '休業を知らせる',
    empty: '休業中・休業予定のスポットはありません',
    emptyDescription: '台風や工事で休むときは、複数のスポットにまとめてお知らせを出せます。',
    chooseSpots: '1. 休業するスポットを選ぶ',
    chooseReason: '2. 理由と期間を決める',
    reason: '理由',
    reasonHint: '理由はアプリで4言語に自動で切り替わります。',
    openEnded: '当面の間',
    note: '補足（任意）',
    announce_other: '{{count}}件のスポットに掲載する',
    announced_other: '{{count}}件のスポットに休業のお知らせを掲載しました',
    end: '休業を解除',
    endAll: '{{spotCount}}件すべて解除',
    endTitle_other: '{{count}}件のスポットの休業を解除しますか？',
    endDescription: '今日から、アプリにこの休業が表示されなくなります。',
    ended: '休業を解除しました',
  },
  staff: {
    title: 'スタッフ',
    member: 'スタッフ',
    add: 'スタッフを追加',
    added: '{{email}} をスタッフに追加しました',
    emailHint: '招待メールは届きません。この管理画面のアドレスを本人に伝えてください。',
    role: '権限',
    roles: {
      editor: '編集者',
      admin: '管理者',
    },
    roleHints: {
      editor: 'コンテンツの編集と公開ができます',
      admin: 'スタッフの追加と削除もできます',
    },
    roleChanged: '権限を変更しました',
    removeTitle: 'スタッフから削除しますか？',
    removeDescription: '{{email}} は、すぐに管理画面を使えなくなります。これまでの編集内容は残ります。',
    removed: '{{email}} をスタッフから削除しました',
  },
  sign: {
    title: 'QRコード案内板',
    print: '印刷する',
    unpublished: 'このスポットは公開されていません。QRコードは、公開すると使えるようになります。',
  },
};
