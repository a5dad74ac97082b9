import { createEmptyText, type LocalizedText } from './localized-text.ts';

type EmptySpotFields = Record<'name' | 'addressText' | 'sights' | 'access' | 'hoursNote' | 'feeText', LocalizedText> &
  Record<'nameKana' | 'phone' | 'website', string> &
  Record<'aliases' | 'photos' | 'photoCredits' | 'openingHours' | 'news', []> &
  Record<'localPick' | 'published', boolean>;

/** Returns a new draft's fields, except for genre, city and coordinates, which have no empty value. */
export function createEmptySpotFields(): EmptySpotFields {
  return {
    name: createEmptyText(),
    nameKana: '',
    aliases: [],
    addressText: createEmptyText(),
    sights: createEmptyText(),
    access: createEmptyText(),
    photos: [],
    photoCredits: [],
    openingHours: [],
    hoursNote: createEmptyText(),
    feeText: createEmptyText(),
    phone: '',
    website: '',
    news: [],
    localPick: false,
    published: false,
  };
}
