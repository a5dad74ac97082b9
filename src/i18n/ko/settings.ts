import type { Catalog } from '@/i18n/en';

export const settings: Catalog['settings'] = {
  signInHint: '좋아요를 남기고 즐겨찾기를 동기화하세요',
  syncedAt: '마지막 동기화 {{time}}',
  syncPending: '동기화 대기 중인 변경 {{changeCount}}개',
  displayName: {
    label: '이름',
    title: '표시 이름',
  },
  language: {
    title: '언어',
  },
  appearance: {
    title: '화면 모드',
    system: '시스템 설정',
    light: '라이트',
    dark: '다크',
  },
  units: '거리 단위',
  invalidLength: '1~{{maxLength}}자로 입력해 주세요.',
  social: {
    title: 'SNS 연결',
    connected: '연결됨',
    notConnected: '연결 안 됨',
    message: '연결 여부만 기록해요. 대신 게시하지 않으며, 연결하지 않아도 공유할 수 있어요.',
    connect: '{{provider}} 연결',
    disconnect: '연결 해제',
  },
  cache: {
    title: '캐시 삭제',
    confirmTitle: '캐시를 삭제할까요?',
    confirmMessage: '가이드를 다시 불러와요. 즐겨찾기, 저장한 위치, 오프라인 데이터는 유지돼요.',
    confirm: '삭제',
    cleared: '캐시를 삭제했어요',
  },
  signOut: {
    title: '로그아웃',
    confirmTitle: '로그아웃할까요?',
    confirmMessage: '즐겨찾기와 저장한 위치는 다시 로그인하면 돌아와요.',
    confirm: '로그아웃',
  },
  deleteAccount: {
    title: '계정 삭제',
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage: '좋아요, 즐겨찾기, 저장한 위치가 모두 삭제되며 되돌릴 수 없어요.',
    confirm: '삭제',
    deleted: '계정을 삭제했어요',
  },
  about: {
    title: '앱 정보 및 출처',
    version: '버전 {{version}}',
    privacySummary:
      '광고나 이용 분석이 없어요. 위치 정보는 로그인한 경우에만, 저장한 위치에 한해 전송돼요. 촬영한 사진은 업로드되지 않아요.',
    privacyNotice: '개인정보 처리방침',
    creditsTitle: '데이터 출처',
    credits: {
      spots: '명소와 코스',
      map: '약도',
      artwork: '일러스트와 모쿠모',
      artworkSource: '구모지 오리지널이에요. 사진 출처는 각 사진에 표시돼요.',
    },
    licenses: '오픈소스 라이선스',
  },
};
