import type { Catalog } from '@/i18n/en';

export const account: Catalog['account'] = {
  signIn: '로그인',
  sessionExpired: '로그아웃되었어요. 다시 로그인해 주세요.',
  like: {
    label: '좋아요',
    labelWithCount: '좋아요 {{likeCount}}',
    add: '좋아요 ({{likeCount}}개)',
    remove: '좋아요 취소 ({{likeCount}}개)',
  },
  email: {
    title: '어느 기기에서나 내 여행 그대로',
    likeTitle: '로그인하고 좋아요 남기기',
    message: '이메일로 6자리 코드를 보내 드려요.\n비밀번호는 필요 없어요.',
    label: '이메일 주소',
    invalid: 'name@example.com 형식으로 입력해 주세요.',
    submit: '코드 보내기',
  },
  code: {
    title: '이메일을 확인해 주세요',
    message: '아래 주소로 보낸 6자리 코드를 입력하세요',
    label: '6자리 코드',
    validity: '10분 동안 유효해요',
    invalid: '유효하지 않은 코드예요. 다시 입력해 주세요.',
    resend: '코드 다시 받기',
    resendCountdown: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요',
  },
};
