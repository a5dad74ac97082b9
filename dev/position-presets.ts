export const POSITION_PRESETS = {
  'Izumoshi Station': { lat: 35.3606, lng: 132.75558 },
  'Izumo Grand Shrine': { lat: 35.40194, lng: 132.68544 },
  'Matsue Station': { lat: 35.46409, lng: 133.06396 },
  'Matsue Castle': { lat: 35.4741, lng: 133.0507 },
  'Yasugi Station': { lat: 35.42802, lng: 133.25923 },
  'Yonago Station': { lat: 35.42334, lng: 133.33668 },
  'Sakaiminato Station': { lat: 35.54469, lng: 133.22301 },
  'Tokyo Station': { lat: 35.6812, lng: 139.7671 },
};
