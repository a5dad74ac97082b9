import type { Catalog } from '@/i18n/en';

export const event: Catalog['event'] = {
  month: '개최 월',
  allMonths: '전체 기간',
  ongoing: '진행 중',
  ended: '종료된 이벤트예요.',
  date: '날짜',
  startDate: '시작',
  endDate: '종료',
  about: '이벤트 소개',
  venue: '장소',
  source: '정보 출처',
  thisWeek: '이번 주 이벤트',
  atSpot: '이곳에서 열리는 이벤트',
  empty: {
    title: '예정된 이벤트가 없어요',
    message: '축제나 전시 일정이 정해지면 여기에 표시돼요.',
    action: '새로 고침',
  },
  noMatches: {
    title: '조건에 맞는 이벤트가 없어요',
    message: '다른 도시나 달을 선택해 보세요.',
    action: '모든 이벤트 보기',
  },
};
