import type { CourseFields, EventFields, FrameFields, SpotFields } from '../api/api-types';

/** `Fields` as a form holds them, where the fields in `Key` may be unselected or still be text. */
type Widen<Fields, Key extends keyof Fields, Extra> = Omit<Fields, Key> & { [Name in Key]: Fields[Name] | Extra };

export type SpotValues = Widen<Widen<SpotFields, 'genre' | 'city', null>, 'lat' | 'lng', string>;
export type CourseValues = Widen<CourseFields, 'durationMin', string>;
export type EventValues = Widen<EventFields, 'city' | 'startDate' | 'endDate', null>;
export type FrameValues = FrameFields;

/** The form values of any content type. */
export type ContentValues = Partial<SpotValues & CourseValues & EventValues & FrameValues> & { published: boolean };
