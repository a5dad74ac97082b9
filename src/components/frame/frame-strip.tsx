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

const CELL_SIZE = 64;
const MAX_THUMBNAIL_SIZE = { width: 56, height: 56 };

type FrameStripProps = { selectedFrameId: string; disabled: boolean; onSelect: (frameId: string) => void };

/** Changes the frame without leaving the camera, and keeps the selected thumbnail centered. */
export function FrameStrip({ selectedFrameId, disabled, onSelect }: FrameStripProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useDevice();
  const frames = useFrames();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewInstance>(null);

  function centerFrame(frameId: string, { animated }: { animated: boolean }): void {
    const frameIndex = frames.findIndex(({ id }) => id === frameId);
    const cellCenterX = PAGE_INSET + (frameIndex + 0.5) * CELL_SIZE;
    scrollRef.current?.scrollTo({ x: Math.max(0, cellCenterX - windowWidth / 2), animated });
  }

  function selectFrame(frameId: string): void {
    haptics.playSelection();
    centerFrame(frameId, { animated: true });
    onSelect(frameId);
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
      onContentSizeChange={() => centerFrame(selectedFrameId, { animated: false })}
    >
      {frames.map((frame) => (
        <Pressable
          key={frame.id}
          role="radio"
          aria-checked={frame.id === selectedFrameId}
          aria-label={getLocalizedText(frame.name, language)}
          disabled={disabled}
          width={CELL_SIZE}
          height={CELL_SIZE}
          alignItems="center"
          justifyContent="center"
          onPress={() => selectFrame(frame.id)}
        >
          <View
            padding={2}
            borderWidth={2}
            borderRadius={10}
            borderColor={frame.id === selectedFrameId ? '$accent' : 'transparent'}
          >
            <FrameThumbnail frame={frame} borderRadius="$badge" {...fitFrame(frame.orientation, MAX_THUMBNAIL_SIZE)} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
