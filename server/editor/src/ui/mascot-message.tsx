import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import celebrating from '../assets/mokumo-celebrating.svg';
import sleeping from '../assets/mokumo-sleeping.svg';
import waving from '../assets/mokumo-waving.svg';

const POSE_IMAGES = { celebrating, sleeping, waving };

type MascotMessageProps = {
  pose: keyof typeof POSE_IMAGES;
  title: string;
  description: string;
  action?: ReactNode;
};

/** An empty or error state: the mascot, what happened and what to do next. */
export function MascotMessage({ pose, title, description, action }: MascotMessageProps): ReactNode {
  return (
    <Stack align="center" gap={6} px="md" py={48} ta="center">
      <img src={POSE_IMAGES[pose]} alt="" height={132} />
      <Text fz={18} fw={700} mt="xs">
        {title}
      </Text>
      <Text size="sm" c="dimmed" maw={440} mb="sm">
        {description}
      </Text>
      {action}
    </Stack>
  );
}
