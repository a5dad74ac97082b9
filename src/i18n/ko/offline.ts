import type { Catalog } from '@/i18n/en';

export const offline: Catalog['offline'] = {
  needsConnection: '인터넷 연결이 필요해요. 연결 후 다시 시도해 주세요.',
  requestFailed: '문제가 생겼어요. 다시 시도해 주세요.',
  title: '오프라인 저장',
  offerMessage: '신호가 없는 곳에서도 모든 사진을 볼 수 있어요.',
  heading: '신호가 없어도 괜찮아요',
  message: '설명, 코스, 이벤트, 프레임은 이미 오프라인에서 쓸 수 있어요. 명소 사진까지 저장하면 자동으로 업데이트돼요.',
  completeMessage: '가이드 전체를 이 휴대폰에 저장했어요.\n연결되면 자동으로 업데이트돼요.',
  progress: '{{size}} 중 {{percent}}%',
  status: {
    downloading: '다운로드 중…',
    paused: '일시정지됨',
    interrupted: '중단됨',
    diskFull: '저장 공간 부족',
    complete: '저장 완료',
  },
  failure: {
    interrupted: '다운로드가 중단됐어요. 다시 연결되면 이어서 받아요.',
    diskFull: '휴대폰 저장 공간이 부족해요. 공간을 확보한 뒤 이어서 받으세요.',
  },
  download: '다운로드',
  downloadWithSize: '다운로드 ({{size}})',
  pause: '일시정지',
  resume: '이어받기',
  remove: {
    title: '저장한 사진 삭제',
    confirmTitle: '저장한 사진을 삭제할까요?',
    confirmMessage: '명소 사진을 보려면 다시 인터넷 연결이 필요해요.',
    confirm: '삭제',
  },
};
