import { View } from '@tamagui/core';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/icon-label';
import { useLanguage } from '@/hooks/use-language';
import { useLikeCount } from '@/hooks/use-likes';
import { formatCount } from '@/lib/format';

type LikeCountProps = { targetType: 'spot' | 'course'; item: { id: string; likeCount: number } };

/** The like count at the end of a row's metadata line. A count of zero is hidden. */
export function LikeCount({ targetType, item }: LikeCountProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const count = useLikeCount(targetType, item);
  if (count === 0) return null;

  // A layout-only view is removed from the native tree, together with its label, unless `collapsable` is false.
  return (
    <View collapsable={false} role="img" aria-label={t('common.likeCount', { count })} marginLeft="auto">
      <IconLabel icon={ThumbsUp} label={formatCount(count, language)} />
    </View>
  );
}
