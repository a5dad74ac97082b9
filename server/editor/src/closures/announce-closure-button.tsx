import { Button } from '@mantine/core';
import { Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function AnnounceClosureButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Button component={Link} to="/closures/new" leftSection={<Megaphone size={16} />}>
      {t('closures.new')}
    </Button>
  );
}
