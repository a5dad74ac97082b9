import { Avatar, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function UserSummary({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <Group gap={8} wrap="nowrap" flex={1} miw={0}>
      <Avatar variant="light" color="pink" size={34} aria-hidden>
        {Array.from(name)[0]}
      </Avatar>
      <Box miw={0}>
        <Text size="sm" fw={700} truncate>
          {name}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
