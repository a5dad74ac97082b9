import type { Translations } from './en.ts';

export const ko: Translations = {
  languageName: '한국어',
  languageTag: 'ko',
  appName: '구모지',
  tagline: '산인 5개 도시 여행 가이드',
  openInApp: '구모지 앱에서 열기',
  cities: { izumo: '이즈모', matsue: '마쓰에', yasugi: '야스기', yonago: '요나고', sakaiminato: '사카이미나토' },
  genres: {
    sight: '관광 명소',
    shrine_temple: '신사·사찰',
    food: '맛집',
    shop: '쇼핑',
    onsen: '온천',
    lodging: '숙박',
    nature: '자연',
  },
  closures: { weather: '기상 악화로 휴업', maintenance: '점검·공사로 휴업', holiday: '임시 휴무' },
  sections: {
    sights: '볼거리',
    hours: '운영 시간',
    fee: '요금',
    location: '위치',
    access: '가는 길',
    contact: '문의',
    news: '최신 정보',
    about: '소개',
    stops: '들르는 곳',
    venue: '장소',
    source: '출처',
  },
  photoCreditLabel: '사진:',
  everyDay: '매일',
  allDay: '24시간',
  walkingCourse: '산책 코스',
  eventEnded: '종료된 행사입니다.',
  notFound: {
    title: '페이지를 찾을 수 없습니다',
    body: '게재가 종료되었을 수 있습니다. 앱에서 다른 볼거리를 찾아보세요.',
  },
  errorTitle: '페이지를 불러올 수 없습니다',
  privacy: {
    title: '개인정보 처리방침',
    introduction: '구모지는 계정 없이도 이용할 수 있습니다. 광고를 표시하거나 이용 분석 데이터를 수집하지 않습니다.',
    sections: [
      {
        title: '기기에서 처리하는 정보',
        body: '현재 위치, 카메라 영상, 동작 데이터는 기기 안에서 처리됩니다. 촬영한 사진은 서버로 전송되지 않습니다. 로그인하기 전에는 즐겨찾기와 저장한 장소도 기기에만 보관됩니다.',
      },
      {
        title: '로그인하면 저장되는 정보',
        body: '기기 간 동기화를 위해 이메일 주소, 표시 이름, 언어, 좋아요, 즐겨찾기, 저장한 장소를 보관합니다. 서버로 전송되는 위치 정보는 저장한 장소뿐입니다. 다른 사람에게는 좋아요 합계만 표시됩니다. 이메일 주소는 인증 코드 발송에만 사용합니다.',
      },
      {
        title: '외부 서비스',
        body: '상세 지도는 Mapbox에서 제공하며, IP 주소와 조회한 지역이 Mapbox에 전달됩니다. SNS를 연결하면 연결 여부만 기록하고 프로필이나 액세스 토큰은 보관하지 않습니다. 인증 코드 발송을 위해 메일 발송 업체가 이메일 주소를 처리합니다. 이용자의 정보를 판매하지 않습니다.',
      },
      {
        title: '서버 기록',
        body: '요청된 페이지와 시각을 기록하며, 이메일 주소는 포함하지 않습니다. 로그인 악용을 막기 위해 이메일 주소와 IP 주소를 복원할 수 없는 형태로 약 1시간 보관합니다.',
      },
      {
        title: '데이터 삭제',
        body: '계정은 앱의 설정이나 아래 링크에서 삭제할 때까지 보관됩니다. 삭제하면 데이터는 즉시 지워지며, 백업에 남은 사본은 백업 보관 기간이 끝나면 사라집니다.',
      },
    ],
  },
  deletion: {
    title: '계정 삭제',
    introduction:
      '구모지 계정과 좋아요, 즐겨찾기, 저장한 장소를 영구적으로 삭제합니다. 본인 확인을 위해 이메일로 코드를 보내 드립니다.',
    emailLabel: '이메일 주소',
    invalidEmail: 'name@example.com 형식으로 입력해 주세요.',
    sendCode: '코드 보내기',
    codeSent: '아래 주소로 보낸 6자리 코드를 입력해 주세요.',
    codeLabel: '인증 코드',
    warning: '삭제한 계정은 되돌릴 수 없습니다.',
    confirm: '계정 영구 삭제',
    startOver: '코드 다시 받기',
    done: {
      title: '계정이 삭제되었습니다',
      body: '이 주소의 계정은 더 이상 남아 있지 않습니다. 함께 여행해 주셔서 감사합니다.',
    },
  },
};
