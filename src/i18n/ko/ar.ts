import type { Catalog } from '@/i18n/en';

export const ar: Catalog['ar'] = {
  access: {
    undetermined: {
      title: '휴대폰을 들고 주변을 둘러보세요',
      message: '카메라, 위치, 동작 센서로 주변 명소를 풍경 위에 표시해요. 녹화하거나 전송하지 않아요.',
    },
    cameraDenied: {
      title: '카메라 권한이 꺼져 있어요',
      message: '눈앞의 풍경에 명소를 표시하려면 설정에서 카메라를 허용해 주세요.',
    },
    locationDenied: {
      title: '위치 권한이 꺼져 있어요',
      message: '명소의 방향과 거리를 보려면 설정에서 위치를 허용해 주세요.',
    },
    servicesOff: {
      title: '위치 서비스가 꺼져 있어요',
      message: '휴대폰 설정에서 위치 서비스를 켠 뒤 돌아와 주세요.',
    },
  },
  mode: {
    walking: '도보',
    driving: '드라이브',
  },
  switchMode: {
    walking: '도보 모드. 드라이브로 전환',
    driving: '드라이브 모드. 도보로 전환',
  },
  range: {
    label: '표시 범위',
    widen: '범위 넓히기',
    narrow: '범위 좁히기',
  },
  savedLocation: '저장한 위치',
  allGenres: '모든 명소',
  genreFilter: '테마 필터: {{genre}}',
  cardinal: {
    n: '북',
    e: '동',
    s: '남',
    w: '서',
  },
  group: {
    open: '이 방향에 {{count}}곳 더',
    title: '이 방향의 다른 명소',
  },
  list: {
    title: '내 주변',
    clockPosition: '{{hour}}시 방향',
  },
  status: {
    locating: {
      title: '현재 위치를 찾고 있어요…',
      message: '보통 몇 초면 돼요.',
    },
    timeout: {
      title: '아직 위치를 찾지 못했어요',
      message: '실외로 나가거나 높은 건물에서 떨어져 보세요.',
    },
    ground: {
      title: '휴대폰을 세워 주세요',
      message: '카메라가 바닥을 향하고 있어요.',
    },
    sky: {
      title: '휴대폰을 정면으로 향해 주세요',
      message: '카메라가 하늘을 향하고 있어요.',
    },
  },
  empty: {
    title: '{{rangeKm}} km 안에 명소가 없어요',
    widen: '범위를 {{rangeKm}} km로 넓히기',
    maxRangeTitle: '{{rangeKm}} km 안에 명소가 없어요',
    clearGenre: '모든 테마 보기',
    browse: '모든 명소 둘러보기',
  },
  notice: {
    passenger: '드라이브 모드는 동승자용이에요. 운전 중에는 사용하지 마세요.',
    approximate: '대략적인 위치를 사용 중이에요. 정확한 위치를 켜 주세요.',
    weakSignal: 'GPS 신호가 약해 방향이 어긋날 수 있어요.',
    calibration: '휴대폰을 8자로 움직여 나침반을 보정해 주세요.',
    cameraFailed: '카메라를 켜지 못했어요.',
    noCompass: '나침반이 없어 목록으로 보여 드려요. 화살표는 위쪽이 북쪽이에요.',
    motionDenied: '동작 센서 권한이 꺼져 있어 목록으로 보여 드려요.',
    dismiss: '확인',
  },
};
