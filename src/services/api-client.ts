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

type Method = HttpRequest['method'];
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
  /** For a route that responds with 204. */
  function sendCommand(method: Method, path: string, body?: object): Promise<void> {
    return httpClient({ method, path, token, body });
  }

  function requestJson<Body>(
    method: Method,
    path: string,
    responseKey: keyof Body & string,
    body?: object,
  ): Promise<Body> {
    return httpClient({ method, path, token, responseKey, body });
  }

  return {
    getCatalogPage: (name, since) =>
      httpClient({ method: 'GET', path: `/${name}`, token, responseKey: 'cursor', query: { since } }),
    getLikeCounts: () => requestJson('GET', '/like-counts', 'spots'),
    getMediaSizes: () => requestJson('GET', '/media-sizes', 'items'),

    requestSignInCode: (email, language) => sendCommand('POST', '/auth/code', { email, language }),
    // Sent without a token: a 401 from this route rejects the code, not the session.
    verifySignInCode: (email, code) =>
      httpClient({ method: 'POST', path: '/auth/verify', token: null, responseKey: 'token', body: { email, code } }),
    revokeToken: () => sendCommand('POST', '/auth/sign-out'),
    getProfile: () => requestJson('GET', '/me', 'email'),
    updateProfile: (changes) => requestJson('PATCH', '/me', 'email', changes),
    deleteAccount: () => sendCommand('DELETE', '/me'),
    getSocialProvider: () => requestJson('GET', '/auth/social-provider', 'provider'),
    putSocialLink: (authorization) => requestJson('PUT', '/me/social-link', 'email', authorization),
    deleteSocialLink: () => requestJson('DELETE', '/me/social-link', 'email'),

    getFavorites: () => requestJson('GET', '/favorites', 'items'),
    putFavorite: (spotId) => sendCommand('PUT', `/favorites/${encodeURIComponent(spotId)}`),
    deleteFavorite: (spotId) => sendCommand('DELETE', `/favorites/${encodeURIComponent(spotId)}`),
    mergeFavorites: (items) => requestJson('POST', '/favorites/merge', 'items', { items }),

    getSavedLocations: () => requestJson('GET', '/saved-locations', 'items'),
    putSavedLocation: ({ id, ...fields }) => requestJson('PUT', `/saved-locations/${id}`, 'label', fields),
    deleteSavedLocation: (id) => sendCommand('DELETE', `/saved-locations/${id}`),
    mergeSavedLocations: (items) => requestJson('POST', '/saved-locations/merge', 'rejectedIds', { items }),

    getLikes: () => requestJson('GET', '/likes', 'items'),
    setLike: ({ targetType, targetId }, isLiked) =>
      requestJson(isLiked ? 'PUT' : 'DELETE', `/likes/${targetType}/${encodeURIComponent(targetId)}`, 'likeCount'),
  };
}
