import type { LikeCounts, LikeTarget } from '@/services/api-types';

import type { FakeAccount, FakeDatabase } from './database';
import { assertValidInput, HttpError, requireAccount, type Routes } from './router';

const COLLECTION_NAMES = { spot: 'spots', course: 'courses' } as const;

function parseTarget([type, targetId = '']: string[]): LikeTarget {
  assertValidInput(type === 'spot' || type === 'course');
  return { targetType: type === 'spot' ? 'spot' : 'course', targetId };
}

function omitZeroCounts(counts: Record<string, number>): Record<string, number> {
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
}

export function setLike(
  database: FakeDatabase,
  account: FakeAccount,
  target: LikeTarget,
  isLiked: boolean,
): { likeCount: number } {
  const previousLength = account.likes.length;
  const otherLikes = account.likes.filter(
    (like) => like.targetType !== target.targetType || like.targetId !== target.targetId,
  );
  account.likes = isLiked ? [...otherLikes, target] : otherLikes;

  const counts = database.likeCounts[COLLECTION_NAMES[target.targetType]];
  const likeCount = (counts[target.targetId] ?? 0) + account.likes.length - previousLength;
  counts[target.targetId] = likeCount;
  return { likeCount };
}

export const likeRoutes: Routes = {
  'GET /like-counts': ({ database: { likeCounts } }): LikeCounts => ({
    spots: omitZeroCounts(likeCounts.spots),
    courses: omitZeroCounts(likeCounts.courses),
  }),

  'GET /likes': (context) => ({ items: requireAccount(context).likes }),

  'PUT /likes/:type/:id': (context) => {
    const account = requireAccount(context);
    const target = parseTarget(context.params);
    const row = context.database.rows[COLLECTION_NAMES[target.targetType]].get(target.targetId);
    if (!row?.item.published)
      throw new HttpError(404, 'not_found', `No ${target.targetType} with id ${target.targetId}`);
    return setLike(context.database, account, target, true);
  },

  'DELETE /likes/:type/:id': (context) =>
    setLike(context.database, requireAccount(context), parseTarget(context.params), false),
};
