import { Box, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import type { PreviewProps } from '../content/content-definition';
import type { FrameValues } from '../content/content-values';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { getLocalizedText } from '../lib/localized-text';
import { FrameScene } from './frame-scene';

export function FramePreview({ values: frame, language }: PreviewProps<FrameValues>): ReactNode {
  return (
    <Stack h="100%" mih={480} bg="black" align="center" justify="space-between" py={32}>
      <Text c="white" fz={13} fw={700} ta="center" px="md">
        {getLocalizedText(frame.name, language) || VISITOR_LABELS[language].untitled}
      </Text>
      <FrameScene overlayUrl={frame.overlayUrl} orientation={frame.orientation} alt="" />
      <Box w={48} h={48} flex="none" bg="white" bdrs="50%" style={{ outline: '3px solid white', outlineOffset: 3 }} />
    </Stack>
  );
}
