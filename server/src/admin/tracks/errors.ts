import { ApiError } from '../../http/api-error.ts';

export function createUnreadableTrackError(): ApiError {
  return new ApiError(422, 'unreadable_file', {
    ja: 'このファイルは読み込めません。GPXまたはKML形式で書き出してください（KMZは使えません）。',
    en: 'This file cannot be read. Export it as GPX or KML; KMZ is not supported.',
  });
}

export function createEmptyTrackError(): ApiError {
  return new ApiError(422, 'empty_file', {
    ja: 'このファイルには線がありません。トラックまたはルートを含むファイルを選んでください。',
    en: 'This file has no line. Choose one that contains a track or a route.',
  });
}

export function createTooManySectionsError(sectionCount: number): ApiError {
  return new ApiError(422, 'too_many_sections', {
    ja: `このファイルには、つながっていない線が${sectionCount}本あります。1つのコースだけを書き出してください。`,
    en: `This file has ${sectionCount} unconnected lines. Export a single course.`,
  });
}
