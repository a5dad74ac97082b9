import type { Catalog } from '@/i18n/en';

export const account: Catalog['account'] = {
  signIn: 'ログイン',
  sessionExpired: 'ログアウトされました。もう一度ログインしてください。',
  like: {
    label: 'いいね',
    labelWithCount: 'いいね {{likeCount}}',
    add: 'いいね（{{likeCount}}件）',
    remove: 'いいねを取り消す（{{likeCount}}件）',
  },
  email: {
    title: '旅の記録をどの端末でも',
    likeTitle: 'ログインして「いいね」',
    message: '6桁のコードをメールでお送りします。\nパスワードは不要です。',
    label: 'メールアドレス',
    invalid: 'name@example.com の形式で入力してください。',
    submit: 'コードを送信',
  },
  code: {
    title: 'メールをご確認ください',
    message: '次の宛先に届いた6桁のコードを入力',
    label: '6桁のコード',
    validity: '有効期限は10分です',
    invalid: 'コードが無効です。もう一度お試しください。',
    resend: 'コードを再送信',
    resendCountdown: '再送信まで{{seconds}}秒',
    resent: '再送信しました',
  },
};
