import { View } from '@tamagui/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, useWindowDimensions } from 'react-native';

import { DISABLED_OPACITY } from '@/components/frame/camera-buttons';
import { FrameThumbnail } from '@/components/frame/frame-thumbnail';
import { Pressable } from '@/components/ui/pressable';
import { useDevice } from '@/device/device-context';
import { useFrames } from '@/hooks/use-catalog';
import { useLanguage } from '@/hooks/use-language';
import { fitFrame } from '@/lib/frame-geometry';
import { getLocalizedText } from '@/lib/localized-text';
import { PAGE_INSET } from '@/lib/theme';
import type { Frame } from '@/services/api-types';

const MAX_THUMBNAIL_SIZE = { width: 56, height: 56 };
const THUMBNAIL_GAP = 12;

function getCellWidth(frame: Frame): number {
  return fitFrame(frame.orientation, MAX_THUMBNAIL_SIZE).width + THUMBNAIL_GAP;
}

function getCellCenterX(frames: Frame[], targetFrame: Frame): number {
  const precedingFrames = frames.slice(0, frames.indexOf(targetFrame));
  const cellStartX = precedingFrames.reduce((sum, frame) => sum + getCellWidth(frame), PAGE_INSET);
  return cellStartX + getCellWidth(targetFrame) / 2;
}

type FrameStripProps = { selectedFrame: Frame; disabled: boolean; onSelect: (frameId: string) => void };

/** Changes the frame without leaving the camera, and keeps the selected thumbnail centered. */
export function FrameStrip({ selectedFrame, disabled, onSelect }: FrameStripProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useDevice();
  const frames = useFrames();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewInstance>(null);

  function centerFrame(frame: Frame, { animated }: { animated: boolean }): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, getCellCenterX(frames, frame) - windowWidth / 2), animated });
  }

  function selectFrame(frame: Frame): void {
    haptics.playSelection();
    centerFrame(frame, { animated: true });
    onSelect(frame.id);
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('frame.title')}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, opacity: disabled ? DISABLED_OPACITY : 1 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: PAGE_INSET }}
      onContentSizeChange={() => centerFrame(selectedFrame, { animated: false })}
    >
      {frames.map((frame) => (
        <Pressable
          key={frame.id}
          role="radio"
          aria-checked={frame === selectedFrame}
          aria-label={getLocalizedText(frame.name, language)}
          disabled={disabled}
          width={getCellWidth(frame)}
          alignItems="center"
          justifyContent="center"
          onPress={() => selectFrame(frame)}
        >
          <View
            padding={2}
            borderWidth={2}
            borderRadius={10}
            borderColor={frame === selectedFrame ? '$accent' : 'transparent'}
          >
            <FrameThumbnail frame={frame} borderRadius="$badge" {...fitFrame(frame.orientation, MAX_THUMBNAIL_SIZE)} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
