import type { components, paths } from './api-types.generated';

type Schemas = components['schemas'];

export type { Collection } from '../../../src/common/taxonomy';

export type ErrorBody = Schemas['ApiError'];
export type Language = Schemas['Language'];
export type City = Schemas['City'];
export type Genre = Schemas['Genre'];
export type LocalizedText = Schemas['LocalizedText'];
export type OpeningRule = Schemas['OpeningRule'];
export type Closure = Schemas['Closure'];
export type User = Schemas['User'];

export type SpotFields = Schemas['SpotFields'];
export type NewsFields = Schemas['NewsFields'];
export type CourseFields = Schemas['CourseFields'];
export type EventFields = Schemas['EventFields'];
export type FrameFields = Schemas['FrameFields'];

export type SpotOption = Schemas['SpotOption'];
export type SpotUsages = Schemas['SpotUsages'];
export type SpotClosure = Schemas['SpotClosure'];
export type Dashboard = Schemas['Dashboard'];
export type ContentMetadata = Schemas['ContentMetadata'];
export type ContentStatus = Schemas['ContentStatus'];
export type ContentSummary = Schemas['ContentSummary'];
export type ContentWarning = Schemas['ContentWarning'];
export type VersionMetadata = Schemas['VersionMetadata'];
export type ContentListQuery = NonNullable<paths['/admin/spots']['get']['parameters']['query']>;
