import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

/** The text button in a card's title row. */
export function AddButton({ label, onClick }: { label: string; onClick: () => void }): ReactNode {
  return (
    <Button variant="subtle" px={8} m={-8} leftSection={<Plus size={16} />} onClick={onClick}>
      {label}
    </Button>
  );
}
