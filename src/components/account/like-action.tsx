import { router } from 'expo-router';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/action-button';
import { useDevice } from '@/device/device-context';
import { useIsOffline } from '@/hooks/use-connection';
import { useLanguage } from '@/hooks/use-language';
import { useIsLiked, useLikeCount, useSetLike } from '@/hooks/use-likes';
import { useShowToast } from '@/hooks/use-toast';
import { useUser } from '@/hooks/use-user';
import { formatCount } from '@/lib/format';
import type { LikeableItem } from '@/lib/likes';
import type { LikeTargetType } from '@/services/api-types';

type LikeActionProps = { targetType: LikeTargetType; item: LikeableItem };

/** Like, for a detail screen's action row. For an anonymous user it opens sign-in, which then completes the like. */
export function LikeAction({ targetType, item }: LikeActionProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const user = useUser();
  const showToast = useShowToast();
  const setLike = useSetLike();
  const target = { targetType, targetId: item.id };
  const isLiked = useIsLiked(target);
  const likeCount = useLikeCount(targetType, item);
  const formattedCount = formatCount(likeCount, language);

  function handlePress(): void {
    if (isOffline) {
      showToast({ message: t('offline.needsConnection') });
    } else if (user) {
      haptics.playSelection();
      setLike(target, !isLiked);
    } else {
      router.navigate({ pathname: '/sign-in', params: target });
    }
  }

  return (
    <ActionButton
      icon={ThumbsUp}
      label={likeCount > 0 ? t('account.like.labelWithCount', { likeCount: formattedCount }) : t('account.like.label')}
      aria-label={t(isLiked ? 'account.like.remove' : 'account.like.add', { likeCount: formattedCount })}
      isActive={isLiked}
      onPress={handlePress}
    />
  );
}
