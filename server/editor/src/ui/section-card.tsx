import { Group, Paper, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

type SectionCardProps = {
  title: string;
  hint?: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
};

export function SectionCard({ title, hint, action, children }: SectionCardProps): ReactNode {
  const titleId = useId();

  return (
    <Paper component="section" aria-labelledby={titleId} withBorder radius={8} p="md" miw={0}>
      <Group justify="space-between" gap="xs" mb="sm">
        <Title order={2} id={titleId}>
          {title}
        </Title>
        {hint && (
          <Text size="xs" c="dimmed">
            {hint}
          </Text>
        )}
        {action}
      </Group>
      {children}
    </Paper>
  );
}
