import { useStore } from 'zustand';

import { useShowError } from '@/hooks/use-show-error';
import { useStores } from '@/hooks/use-stores';
import { getLikeCount, getSyncedLikeCount, isTargetLiked, type LikeableItem } from '@/lib/likes';
import type { LikeTarget, LikeTargetType } from '@/services/api-types';

/** Returns the count to display, including the user's own like before the server confirms it. */
export function useLikeCount(targetType: LikeTargetType, item: LikeableItem): number {
  return useStore(useStores().likes, (state) => getLikeCount(state, targetType, item));
}

/** Returns the counts to sort by. They change on a sync but not on the user's own like, so rows never move under a tap. */
export function useLikeCountGetter(targetType: LikeTargetType): (item: LikeableItem) => number {
  const syncedCounts = useStore(useStores().likes, (state) => state.syncedCounts);
  return (item) => getSyncedLikeCount(syncedCounts, targetType, item);
}

export function useIsLiked(target: LikeTarget): boolean {
  return useStore(useStores().likes, (state) => isTargetLiked(state, target));
}

/** Returns a function that likes or unlikes a target for the signed-in user. A failure shows a toast. */
export function useSetLike(): (target: LikeTarget, isLiked: boolean) => void {
  const { likes } = useStores();
  const showError = useShowError();

  return (target, isLiked) => void likes.getState().setLike(target, isLiked).catch(showError);
}
