import type { ReactElement } from 'react';

import { LABEL_MAX_FONT_SCALE } from '@/components/ar/label-metrics';
import { Notice, type NoticeProps } from '@/components/ui/notice';

/** A notice over the camera takes its height from the labels, so its text grows no more than theirs. */
export function OverlayNotice(props: NoticeProps): ReactElement {
  return <Notice maxFontScale={LABEL_MAX_FONT_SCALE} {...props} />;
}
