import type { Catalog } from '@/i18n/en';

export const frame: Catalog['frame'] = {
  title: '프레임',
  filter: {
    all: '전체',
    mascot: '모쿠모와 함께',
    scenery: '풍경',
  },
  mascotFrameLabel: '{{name}}, 모쿠모와 함께',
  downloadFailed: '일부 프레임을 내려받지 못했어요.',
  empty: {
    title: '아직 프레임이 없어요',
    message: '새 기념 프레임이 나오면 여기에 표시돼요.',
    action: '다시 확인',
  },
  noMatch: {
    title: '이 종류의 프레임이 없어요',
    action: '모든 프레임 보기',
  },
  permission: {
    undetermined: {
      title: '여행 기념사진을 찍어요',
      message: '프레임 사진을 찍으려면 카메라가 필요해요. 사진은 직접 공유하지 않는 한 휴대폰에만 남아요.',
    },
    denied: {
      title: '카메라 권한이 꺼져 있어요',
      message: '프레임 사진을 찍으려면 설정에서 구모지의 카메라 사용을 허용해 주세요.',
    },
  },
  overlay: {
    downloading: '프레임을 내려받는 중…',
    failed: '프레임을 내려받지 못했어요. 연결 상태와 저장 공간을 확인해 주세요.',
  },
  camera: {
    shutter: '사진 찍기',
    flash: '플래시',
    switchToFront: '전면 카메라로 전환',
    switchToBack: '후면 카메라로 전환',
    timerOff: '타이머: 끔',
    timerOn: '타이머: {{seconds}}초',
    timerBadge: '{{seconds}}초',
    cancelTimer: '타이머 취소',
    rotationHint: '휴대폰을 가로로 돌리면 더 크게 보여요',
    captureFailed: '사진을 찍지 못했어요. 다시 시도해 주세요.',
    unavailableTitle: '카메라를 켤 수 없어요',
    unavailableMessage: '카메라를 쓰는 다른 앱을 닫거나 카메라를 전환해 보세요.',
  },
  photo: {
    title: '내 사진',
    imageLabel: '프레임을 씌운 사진',
    retake: '다시 찍기',
    save: '저장',
    saved: '저장됨',
    savedMessage: '갤러리에 저장했어요',
    openSettings: '설정',
    saveDenied: '갤러리 저장 권한이 없어요. 대신 사진을 공유할 수 있어요.',
    saveFailed: '저장하지 못했지만 사진은 그대로 있어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    shareFailed: '사진을 공유하지 못했어요. 다시 시도해 주세요.',
    loadFailed: '사진을 불러오지 못했어요.',
  },
  discard: {
    title: '이 사진을 삭제할까요?',
    message: '아직 갤러리에 저장하지 않았어요.',
    confirm: '삭제',
  },
  luckyTitle: '대길! 행운의 한 컷',
  fortune: {
    luck: '모쿠모가 행운을 가져왔어요.',
    encounter: '이 길 끝에 좋은 인연이 기다려요.',
    wish: '이즈모의 신들이 소원을 들었대요.',
    food: '오늘은 먹을 복이 가득해요.',
    detour: '조금 돌아가면 최고의 풍경을 만나요.',
  },
};
