import type { components, paths } from '@/services/api-types.generated';

type Schemas = components['schemas'];
type JsonContent = { content: { 'application/json': unknown } };
type ResponseBody<Operation extends { responses: { 200: JsonContent } }> =
  Operation['responses'][200]['content']['application/json'];
type RequestBody<Operation extends { requestBody: JsonContent }> =
  Operation['requestBody']['content']['application/json'];

export type Language = Schemas['Language'];
export type City = Schemas['City'];
export type Genre = Schemas['Genre'];
export type LocalizedText = Schemas['LocalizedText'];
export type ErrorBody = Schemas['ApiError'];

export type Spot = Schemas['Spot'];
export type SpotNews = Schemas['SpotNews'];
export type Closure = Schemas['Closure'];
export type OpeningRule = Schemas['OpeningRule'];
export type Course = Schemas['Course'];
/** Not named `Event`, which is a global type. */
export type GuideEvent = Schemas['Event'];
export type Frame = Schemas['Frame'];
export type MediaSize = Schemas['MediaSize'];

type CatalogItems = { spots: Spot; courses: Course; events: GuideEvent; frames: Frame };
export type CollectionName = keyof CatalogItems;
export type CatalogItem<Name extends CollectionName> = CatalogItems[Name];
export type CatalogPage<Name extends CollectionName> = Omit<ResponseBody<paths['/spots']['get']>, 'items'> & {
  items: CatalogItem<Name>[];
};

export type User = Schemas['User'];
export type SignInResult = Schemas['Session'];
export type ProfileChanges = RequestBody<paths['/me']['patch']>;
export type SocialProvider = Schemas['SocialProvider'];
export type SocialAuthorization = RequestBody<paths['/me/social-link']['put']>;

export type Favorite = Schemas['Favorite'];
export type SavedLocation = Schemas['SavedLocation'];
export type SavedLocationMergeResult = ResponseBody<paths['/saved-locations/merge']['post']>;

export type LikeCounts = ResponseBody<paths['/like-counts']['get']>;
export type LikeTarget = ResponseBody<paths['/likes']['get']>['items'][number];
export type LikeTargetType = LikeTarget['targetType'];
