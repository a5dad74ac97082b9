import { NavLink, Text, ThemeIcon } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ChevronRight, Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { ClosedSpotNames } from '../closures/closed-spot-names';
import { closureGroupsQuery } from '../closures/closure-groups';
import { formatClosure } from '../lib/closures';
import { QueryBoundary } from '../ui/query-boundary';
import { SectionCard } from '../ui/section-card';

export function ClosuresCard(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(closureGroupsQuery);

  return (
    <SectionCard title={t('closures.title')}>
      {query.data?.length === 0 && (
        <Text size="sm" c="dimmed">
          {t('closures.empty')}
        </Text>
      )}
      <QueryBoundary query={query} skeletonCount={2} skeletonHeight={48}>
        {(groups) =>
          groups.map(({ key, closure, items }) => (
            <NavLink
              key={key}
              component={Link}
              to="/closures"
              label={formatClosure(closure, t)}
              description={<ClosedSpotNames items={items} />}
              leftSection={
                <ThemeIcon variant="light" color="red" size={36}>
                  <Megaphone size={18} />
                </ThemeIcon>
              }
              rightSection={<ChevronRight size={16} />}
            />
          ))
        }
      </QueryBoundary>
    </SectionCard>
  );
}
