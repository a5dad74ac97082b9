import type { OpeningRule } from '../../src/catalog/schemas.ts';
import { addDays } from '../../src/common/japan-date.ts';
import { createEmptyText } from '../../src/common/localized-text.ts';
import type { SpotRow } from '../../src/database/schema.ts';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const EXCEPT_TUESDAY = [0, 1, 3, 4, 5, 6];

const HOURS_NOTE = {
  ja: '最終入場は終了の30分前です。（サンプル）',
  en: 'Last entry is 30 minutes before closing. (Sample)',
  zh: '结束前30分钟停止入场。（示例）',
  ko: '입장은 마감 30분 전까지입니다. (샘플)',
};

const FEE_TEXT = {
  ja: '大人 800円、小・中学生 400円（サンプル）',
  en: 'Adults ¥800, children ¥400 (sample)',
  zh: '成人800日元，儿童400日元（示例）',
  ko: '어른 800엔, 어린이 400엔 (샘플)',
};

const GUIDED_TOUR_NEWS = {
  ja: '今月の週末は、地元ガイドによる無料ツアーを10時から行います。予約は不要です。（サンプル）',
  en: 'Local guides lead a free tour at 10:00 every weekend this month. No booking is needed. (Sample)',
  zh: '本月每个周末10点有当地导游带领的免费游览，无需预约。（示例）',
  ko: '이번 달 주말마다 10시에 현지 가이드의 무료 투어가 열립니다. 예약은 필요 없습니다. (샘플)',
};

const ILLUMINATION_NEWS = {
  ja: '日没から21時までライトアップしています。（サンプル）',
  en: 'The grounds are lit up from sunset until 21:00. (Sample)',
  zh: '日落至21点有夜间点灯。（示例）',
  ko: '해 질 녘부터 21시까지 조명을 밝힙니다. (샘플)',
};

const STRONG_WIND_NEWS = {
  ja: '強風のため、灯台の参観を休止しています。（サンプル）',
  en: 'The tower is closed because of strong winds. (Sample)',
  zh: '因强风，灯塔暂停参观。（示例）',
  ko: '강풍으로 등대 관람을 중단합니다. (샘플)',
};

export const SAMPLE_LIKE_COUNTS = {
  'izumo-taisha': 128,
  'matsue-castle': 96,
  'adachi-museum': 84,
  'lake-shinji': 71,
  'mizuki-shigeru-road': 63,
  'tamatsukuri-onsen': 52,
  'inasa-no-hama': 47,
  'hinomisaki-lighthouse': 38,
  yuushien: 31,
  'horikawa-boat': 27,
  'yaegaki-jinja': 24,
  'kaike-onsen': 19,
  'yonago-castle': 15,
  'miho-jinja': 12,
  'shinmon-dori': 8,
};

function createRule(weekdays: number[], opensAt: string, closesAt: string): OpeningRule {
  return { weekdays, season: null, timeRanges: [{ opensAt, closesAt }] };
}

/** Returns invented hours, news, closures and local picks for starter spots, by spot ID. */
export function getSampleSpotChanges(today: string): Record<string, Partial<SpotRow>> {
  const admission = { hoursNote: HOURS_NOTE, feeText: FEE_TEXT, phone: '0852-00-0000', website: 'https://example.com' };
  return {
    'izumo-taisha': {
      localPick: true,
      openingHours: [createRule(EVERY_DAY, '06:00', '19:00')],
      news: [{ id: 'sample-shrine-tour', body: GUIDED_TOUR_NEWS, postedAt: addDays(today, -2), closure: null }],
    },
    'matsue-castle': {
      ...admission,
      localPick: true,
      openingHours: [
        createRule(EVERY_DAY, '08:30', '17:00'),
        { ...createRule(EVERY_DAY, '08:30', '18:00'), season: { start: '04-01', end: '09-30' } },
      ],
      news: [
        { id: 'sample-castle-lights', body: ILLUMINATION_NEWS, postedAt: addDays(today, -1), closure: null },
        { id: 'sample-castle-tour', body: GUIDED_TOUR_NEWS, postedAt: addDays(today, -9), closure: null },
      ],
    },
    'hinomisaki-lighthouse': {
      openingHours: [createRule(EVERY_DAY, '09:00', '16:30')],
      news: [
        {
          id: 'sample-weather-closure',
          body: STRONG_WIND_NEWS,
          postedAt: addDays(today, -1),
          closure: { reason: 'weather', startDate: addDays(today, -1), endDate: addDays(today, 2) },
        },
      ],
    },
    'former-taisha-station': {
      news: [
        {
          id: 'sample-maintenance-closure',
          body: createEmptyText(),
          postedAt: addDays(today, -20),
          closure: { reason: 'maintenance', startDate: addDays(today, -14), endDate: null },
        },
      ],
    },
    'horikawa-boat': {
      openingHours: [
        {
          weekdays: EVERY_DAY,
          season: null,
          timeRanges: [
            { opensAt: '09:00', closesAt: '12:00' },
            { opensAt: '13:00', closesAt: '17:00' },
          ],
        },
      ],
    },
    'adachi-museum': { ...admission, localPick: true, openingHours: [createRule(EVERY_DAY, '09:00', '17:00')] },
    'shimane-art-museum': { ...admission, openingHours: [createRule(EXCEPT_TUESDAY, '10:00', '18:30')] },
    'lake-shinji': { localPick: true, openingHours: [createRule(EVERY_DAY, '00:00', '00:00')] },
    'tamatsukuri-onsen': { localPick: true, openingHours: [createRule(EVERY_DAY, '10:00', '01:00')] },
  };
}
