import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DETAIL_LINE_HEIGHT, LABEL_ICON_SIZE, LABEL_PADDING, NAME_LINE_HEIGHT } from '@/components/ar/label-metrics';
import { TargetIcon } from '@/components/ar/target-icon';
import { openTargetDetail } from '@/components/ar/target-navigation';
import { useDescribeTarget } from '@/components/ar/use-describe-target';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ArTarget } from '@/lib/ar-layout';
import { COMPACT_MAX_FONT_SCALE, PINNED_MAX_FONT_SCALE, SHADOWS } from '@/lib/theme';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_MAX_FONT_SCALE };
const DETAIL_PROPS = { ...LINE_PROPS, variant: 'footnote', lineHeight: DETAIL_LINE_HEIGHT } as const;

type GroupProps = { groupedCount: number; onOpenGroup: () => void };

function GroupButton({ groupedCount, onOpenGroup }: GroupProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      aria-label={t('ar.group.open', { count: groupedCount })}
      minWidth="$touch"
      alignItems="flex-end"
      justifyContent="center"
      paddingRight={LABEL_PADDING}
      onPress={onOpenGroup}
    >
      <View
        minWidth={LABEL_ICON_SIZE}
        height={LABEL_ICON_SIZE}
        paddingHorizontal={4}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor="$accentBackground"
      >
        <Text language="en" weight="bold" color="$accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          +{groupedCount}
        </Text>
      </View>
    </Pressable>
  );
}

/** A target's icon, name, distance and closure. It fills the height of its parent. */
export function LabelPill({ target, ...groupProps }: GroupProps & { target: ArTarget }): ReactElement {
  const description = useDescribeTarget()(target);
  const hasGroup = groupProps.groupedCount > 0;

  return (
    <XStack flex={1} borderRadius="$pill" backgroundColor="$cardBackground" boxShadow={SHADOWS.button}>
      <Pressable
        flexDirection="row"
        flexShrink={1}
        alignItems="center"
        gap={LABEL_PADDING}
        paddingLeft={LABEL_PADDING}
        paddingRight={hasGroup ? 4 : 16}
        onPress={() => openTargetDetail(target)}
      >
        <TargetIcon description={description} size={LABEL_ICON_SIZE} />
        <View flexShrink={1}>
          <Text {...LINE_PROPS} language={description.nameLanguage} weight="semibold" lineHeight={NAME_LINE_HEIGHT}>
            {description.name}
          </Text>
          <XStack gap={6}>
            <Text {...DETAIL_PROPS} color="$textSecondary">
              {description.distanceLabel}
            </Text>
            {description.closureLabel !== null && (
              <Text {...DETAIL_PROPS} weight="semibold" color="$danger" flexShrink={1}>
                {description.closureLabel}
              </Text>
            )}
          </XStack>
        </View>
      </Pressable>
      {hasGroup && <GroupButton {...groupProps} />}
    </XStack>
  );
}
