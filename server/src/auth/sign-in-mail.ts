import type { Language } from '../common/taxonomy.ts';
import type { Mail } from '../mail/mailer.ts';

export function composeSignInMail(language: Language, code: string, lifetimeMinutes: number): Omit<Mail, 'to'> {
  const translations = {
    ja: {
      subject: `くもじの確認コード：${code}`,
      instruction: `次の確認コードを画面に入力してください。有効期限は${lifetimeMinutes}分です。`,
      disclaimer: 'お心当たりがない場合は、このメールを破棄してください。コードは誰にも教えないでください。',
    },
    en: {
      subject: `Your Kumoji code: ${code}`,
      instruction: `Enter this verification code to continue. It is valid for ${lifetimeMinutes} minutes.`,
      disclaimer: 'If you did not ask for it, you can ignore this email. Never share the code with anyone.',
    },
    zh: {
      subject: `云路验证码：${code}`,
      instruction: `请输入以下验证码，${lifetimeMinutes}分钟内有效。`,
      disclaimer: '如非本人操作，请忽略此邮件。请勿将验证码告诉他人。',
    },
    ko: {
      subject: `구모지 인증 코드: ${code}`,
      instruction: `아래 인증 코드를 입력해 주세요. ${lifetimeMinutes}분 동안 유효합니다.`,
      disclaimer: '요청하신 적이 없다면 이 메일을 무시해 주세요. 코드는 누구에게도 알려 주지 마세요.',
    },
  };
  const { subject, instruction, disclaimer } = translations[language];
  return { subject, text: [instruction, code, disclaimer].join('\n\n') };
}
