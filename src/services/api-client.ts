import type {
  CatalogPage,
  CollectionName,
  Favorite,
  Language,
  LikeCounts,
  LikeTarget,
  MediaSize,
  ProfileChanges,
  SavedLocation,
  SavedLocationMergeResult,
  SignInResult,
  SocialAuthorization,
  SocialProvider,
  User,
} from '@/services/api-types';
import type { HttpClient, HttpRequest } from '@/services/http-client';

type List<Item> = { items: Item[] };

export type ApiClient = {
  getCatalogPage: <Name extends CollectionName>(name: Name, cursor?: string) => Promise<CatalogPage<Name>>;
  getLikeCounts: () => Promise<LikeCounts>;
  getMediaSizes: () => Promise<List<MediaSize>>;

  requestSignInCode: (email: string, language: Language) => Promise<void>;
  verifySignInCode: (email: string, code: string) => Promise<SignInResult>;
  revokeToken: () => Promise<void>;
  getProfile: () => Promise<User>;
  updateProfile: (changes: ProfileChanges) => Promise<User>;
  deleteAccount: () => Promise<void>;
  getSocialProvider: () => Promise<{ provider: SocialProvider | null }>;
  putSocialLink: (authorization: SocialAuthorization) => Promise<User>;
  deleteSocialLink: () => Promise<User>;

  getFavorites: () => Promise<List<Favorite>>;
  putFavorite: (spotId: string) => Promise<void>;
  deleteFavorite: (spotId: string) => Promise<void>;
  mergeFavorites: (items: Favorite[]) => Promise<List<Favorite>>;

  getSavedLocations: () => Promise<List<SavedLocation>>;
  putSavedLocation: (location: SavedLocation) => Promise<SavedLocation>;
  deleteSavedLocation: (id: string) => Promise<void>;
  mergeSavedLocations: (items: SavedLocation[]) => Promise<SavedLocationMergeResult>;

  getLikes: () => Promise<List<LikeTarget>>;
  setLike: (target: LikeTarget, isLiked: boolean) => Promise<{ likeCount: number }>;
};

/** The client is bound to `token`, so work that started for one user never continues in another user's account. */
export function createApiClient(httpClient: HttpClient, token: string | null): ApiClient {
  function sendRequest<Body>(method: HttpRequest['method'], path: string, body?: object): Promise<Body> {
    return httpClient({ method, path, token, body });
  }

  return {
    getCatalogPage: (name, since) => httpClient({ method: 'GET', path: `/${name}`, token, query: { since } }),
    getLikeCounts: () => sendRequest('GET', '/like-counts'),
    getMediaSizes: () => sendRequest('GET', '/media-sizes'),

    requestSignInCode: (email, language) => sendRequest('POST', '/auth/code', { email, language }),
    // Sent without a token: a 401 from this route rejects the code, not the session.
    verifySignInCode: (email, code) =>
      httpClient({ method: 'POST', path: '/auth/verify', token: null, body: { email, code } }),
    revokeToken: () => sendRequest('POST', '/auth/sign-out'),
    getProfile: () => sendRequest('GET', '/me'),
    updateProfile: (changes) => sendRequest('PATCH', '/me', changes),
    deleteAccount: () => sendRequest('DELETE', '/me'),
    getSocialProvider: () => sendRequest('GET', '/auth/social-provider'),
    putSocialLink: (authorization) => sendRequest('PUT', '/me/social-link', authorization),
    deleteSocialLink: () => sendRequest('DELETE', '/me/social-link'),

    getFavorites: () => sendRequest('GET', '/favorites'),
    putFavorite: (spotId) => sendRequest('PUT', `/favorites/${encodeURIComponent(spotId)}`),
    deleteFavorite: (spotId) => sendRequest('DELETE', `/favorites/${encodeURIComponent(spotId)}`),
    mergeFavorites: (items) => sendRequest('POST', '/favorites/merge', { items }),

    getSavedLocations: () => sendRequest('GET', '/saved-locations'),
    putSavedLocation: ({ id, ...fields }) => sendRequest('PUT', `/saved-locations/${id}`, fields),
    deleteSavedLocation: (id) => sendRequest('DELETE', `/saved-locations/${id}`),
    mergeSavedLocations: (items) => sendRequest('POST', '/saved-locations/merge', { items }),

    getLikes: () => sendRequest('GET', '/likes'),
    setLike: ({ targetType, targetId }, isLiked) =>
      sendRequest(isLiked ? 'PUT' : 'DELETE', `/likes/${targetType}/${encodeURIComponent(targetId)}`),
  };
}
