import type { Catalog } from '@/i18n/en';

export const favorite: Catalog['favorite'] = {
  removed: '즐겨찾기에서 삭제했어요',
  saveFailed: '저장하지 못했어요. 휴대폰의 여유 공간을 확인해 주세요.',
  undo: '실행 취소',
  empty: {
    title: '아직 즐겨찾기가 없어요',
    message: '가고 싶은 명소에서 ♡를 눌러 보세요',
    action: '명소 둘러보기',
  },
  unavailable: {
    badge: '이용 불가',
    unknownName: '저장한 명소',
    message: '다시 게시되면 여기에 표시돼요.',
  },
  location: {
    title: '저장한 위치',
    emptyTitle: '아직 저장한 위치가 없어요',
    emptyMessage: '숙소나 주차한 곳을 저장해 두면 쉽게 돌아갈 수 있어요.',
    usage: '{{maxCount}}개 중 {{savedCount}}개 저장됨',
    saveSpot: '위치 저장',
    savePosition: '현재 위치 저장',
    label: '이름',
    suggestions: {
      hotel: '내 숙소',
      parking: '주차한 곳',
      meeting: '만나는 곳',
    },
    saved: '위치를 저장했어요',
    savedState: '저장됨',
    here: '현재 위치',
    rename: '이름 변경',
    delete: '삭제',
    deleted: '‘{{label}}’ 삭제됨',
    limitReached: '위치는 최대 {{maxCount}}개까지 저장할 수 있어요. 필요 없는 위치를 삭제해 주세요.',
    notSynced: '동기화 안 됨',
    notSyncedNotice: '계정에는 {{maxCount}}개까지 저장돼요. 나머지는 자리가 생길 때까지 이 휴대폰에 보관돼요.',
  },
  position: {
    accuracy: '오차 약 {{distance}}',
    undetermined: '현재 위치를 저장하려면 위치 권한을 허용해 주세요.',
    denied: '위치 권한이 꺼져 있어요.',
    servicesOff: '현재 위치를 저장하려면 위치 서비스를 켜 주세요.',
    timeout: '아직 위치를 찾지 못했어요. 실외로 이동해 보세요.',
  },
};
