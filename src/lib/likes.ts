import type { LikeCounts, LikeTarget, LikeTargetType } from '@/services/api-types';

export type LikeableItem = { id: string; likeCount: number };

export type SyncedLikes = {
  /** The latest response of /like-counts. It overrides the `likeCount` of cached catalog items. */
  syncedCounts: LikeCounts | null;
  /** Counts from the responses to this user's likes since that sync, by like key. */
  acknowledgedCounts: Record<string, number>;
  likedKeys: string[];
};

export type Likes = SyncedLikes & {
  /** The state that the user asked for and the server has not confirmed, by like key. */
  pendingLikes: Record<string, boolean | undefined>;
};

export function getLikeKey({ targetType, targetId }: LikeTarget): string {
  return `${targetType}:${targetId}`;
}

/** Returns the target that route parameters name, or null. */
export function parseLikeTarget({
  targetType,
  targetId,
}: {
  targetType?: string;
  targetId?: string;
}): LikeTarget | null {
  return (targetType === 'spot' || targetType === 'course') && targetId ? { targetType, targetId } : null;
}

export function isTargetLiked(likes: Likes, target: LikeTarget): boolean {
  const key = getLikeKey(target);
  return likes.pendingLikes[key] ?? likes.likedKeys.includes(key);
}

export function getSyncedLikeCount(counts: LikeCounts | null, targetType: LikeTargetType, item: LikeableItem): number {
  if (!counts) return item.likeCount;
  return (targetType === 'spot' ? counts.spots : counts.courses)[item.id] ?? 0;
}

/** Returns the newest known count, adjusted by the user's pending like or unlike. */
export function getLikeCount(likes: Likes, targetType: LikeTargetType, item: LikeableItem): number {
  const target = { targetType, targetId: item.id };
  const key = getLikeKey(target);
  const confirmedCount = likes.acknowledgedCounts[key] ?? getSyncedLikeCount(likes.syncedCounts, targetType, item);
  const pendingChange = Number(isTargetLiked(likes, target)) - Number(likes.likedKeys.includes(key));
  return Math.max(0, confirmedCount + pendingChange);
}
