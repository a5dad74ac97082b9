import type { Translations } from './en.ts';

export const ja: Translations = {
  languageName: '日本語',
  languageTag: 'ja',
  appName: 'くもじ',
  tagline: '山陰5市をめぐる観光ガイド',
  openInApp: 'くもじアプリで開く',
  cities: { izumo: '出雲', matsue: '松江', yasugi: '安来', yonago: '米子', sakaiminato: '境港' },
  genres: {
    sight: '観光名所',
    shrine_temple: '神社・お寺',
    food: 'グルメ',
    shop: '買い物',
    onsen: '温泉',
    lodging: '宿泊',
    nature: '自然',
  },
  closures: { weather: '悪天候のため休業', maintenance: '点検・工事のため休業', holiday: '臨時休業' },
  sections: {
    sights: '見どころ',
    hours: '営業時間',
    fee: '料金',
    location: '所在地',
    access: 'アクセス',
    contact: 'お問い合わせ',
    news: '最新情報',
    about: '概要',
    stops: '立ち寄りスポット',
    venue: '会場',
    source: '情報元',
  },
  photoCreditLabel: '写真：',
  everyDay: '毎日',
  allDay: '24時間',
  walkingCourse: '散策コース',
  eventEnded: 'このイベントは終了しました。',
  notFound: {
    title: 'ページが見つかりません',
    body: '掲載が終了した可能性があります。ほかの見どころはアプリでご覧ください。',
  },
  errorTitle: 'ページを表示できません',
  privacy: {
    title: 'プライバシーポリシー',
    introduction: 'くもじはアカウントなしでご利用いただけます。広告の表示や利用状況の解析は行いません。',
    sections: [
      {
        title: '端末内で扱う情報',
        body: '現在地、カメラの映像、モーションデータは端末内で処理します。撮影した写真が当サービスに送信されることはありません。ログインするまでは、お気に入りと保存した場所も端末内にのみ保存されます。',
      },
      {
        title: 'ログインしたときに保存する情報',
        body: '端末間で同期するため、メールアドレス、表示名、言語、いいね、お気に入り、保存した場所をお預かりします。当サービスに届く位置情報は、保存した場所だけです。ほかの方に表示されるのは、いいねの合計数のみです。メールアドレスは確認コードの送信にのみ使用します。',
      },
      {
        title: '外部サービス',
        body: '詳細な地図はMapboxから配信され、IPアドレスと表示範囲が同社に送信されます。SNSと連携した場合は連携の有無だけを記録し、プロフィールやアクセストークンは保存しません。確認コードの配信のため、メール配信事業者がメールアドレスを取り扱います。お客様の情報を販売することはありません。',
      },
      {
        title: 'サーバーの記録',
        body: 'リクエストされたページと日時を記録しますが、メールアドレスは含みません。ログインの不正利用を防ぐため、メールアドレスとIPアドレスを元に戻せない形に変換して約1時間保持します。',
      },
      {
        title: 'データの削除',
        body: 'アカウントは、アプリの設定または下のリンクから削除されるまで保持します。削除するとデータはただちに消去され、バックアップ内のコピーも保存期間の終了とともに消去されます。',
      },
    ],
  },
  deletion: {
    title: 'アカウントの削除',
    introduction:
      'くもじのアカウントと、いいね、お気に入り、保存した場所を完全に削除します。ご本人確認のため、メールでコードをお送りします。',
    emailLabel: 'メールアドレス',
    invalidEmail: 'name@example.com の形式で入力してください。',
    sendCode: 'コードを送信',
    codeSent: '次のアドレスに届いた6桁のコードを入力してください。',
    codeLabel: '確認コード',
    warning: '削除したアカウントは元に戻せません。',
    confirm: 'アカウントを完全に削除',
    startOver: 'コードを送り直す',
    done: {
      title: 'アカウントを削除しました',
      body: 'このアドレスのアカウントは残っていません。ご利用ありがとうございました。',
    },
  },
};
