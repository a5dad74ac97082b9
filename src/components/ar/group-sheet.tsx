import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { openTargetDetail } from '@/components/ar/target-navigation';
import { TargetRow } from '@/components/ar/target-row';
import { Sheet } from '@/components/ui/sheet';
import type { ArTarget } from '@/lib/ar-layout';

/** A sheet that fits its content has room for this many rows on a small phone, at the default font scale. */
const MAX_UNSCROLLED_ROW_COUNT = 3;

type GroupSheetProps = {
  targets: readonly ArTarget[];
  isOpen: boolean;
  headingDegrees: SharedValue<number>;
  onClose: () => void;
};

/** Lists the targets behind a "+N" button. */
export function GroupSheet({ targets, isOpen, headingDegrees, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function openTarget(target: ArTarget): void {
    onClose();
    openTargetDetail(target);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('ar.group.title')}
      isScrollable={targets.length * fontScale > MAX_UNSCROLLED_ROW_COUNT}
      onClose={onClose}
    >
      {targets.map((target) => (
        <TargetRow key={target.item.id} target={target} headingDegrees={headingDegrees} onPress={openTarget} />
      ))}
    </Sheet>
  );
}
