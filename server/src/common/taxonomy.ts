export const LANGUAGES = ['ja', 'en', 'zh', 'ko'] as const;
export const CITIES = ['izumo', 'matsue', 'yasugi', 'yonago', 'sakaiminato'] as const;
export const GENRES = ['sight', 'shrine_temple', 'food', 'shop', 'onsen', 'lodging', 'nature'] as const;
export const COLLECTIONS = ['spots', 'courses', 'events', 'frames'] as const;
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export const CLOSURE_REASONS = ['weather', 'maintenance', 'holiday'] as const;
export const LIKE_TARGET_TYPES = ['spot', 'course'] as const;
/** In ascending order of privilege. */
export const ROLES = ['visitor', 'editor', 'admin'] as const;

export type Language = (typeof LANGUAGES)[number];
export type City = (typeof CITIES)[number];
export type Genre = (typeof GENRES)[number];
export type Collection = (typeof COLLECTIONS)[number];
export type Orientation = (typeof ORIENTATIONS)[number];
export type ClosureReason = (typeof CLOSURE_REASONS)[number];
export type LikeTargetType = (typeof LIKE_TARGET_TYPES)[number];
export type Role = (typeof ROLES)[number];
