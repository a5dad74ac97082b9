import type { Catalog } from '@/i18n/en';

export const account: Catalog['account'] = {
  signIn: '登录',
  sessionExpired: '登录已失效，请重新登录。',
  like: {
    label: '点赞',
    labelWithCount: '点赞 {{likeCount}}',
    add: '点赞（{{likeCount}}）',
    remove: '取消点赞（{{likeCount}}）',
  },
  email: {
    title: '在所有设备上同步行程',
    likeTitle: '登录后即可点赞',
    message: '我们会通过邮件发送6位验证码，无需密码。',
    label: '电子邮箱',
    invalid: '请按 name@example.com 的格式输入。',
    submit: '发送验证码',
  },
  code: {
    title: '请查收邮件',
    message: '请输入发送至以下邮箱的6位验证码',
    label: '6位验证码',
    validity: '10分钟内有效',
    invalid: '验证码无效，请重新输入或重新发送。',
    resend: '重新发送',
    resendCountdown: '{{seconds}}秒后可重发',
    resent: '已重新发送',
  },
};
