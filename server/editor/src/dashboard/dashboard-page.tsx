import { Group, NavLink, Paper, SimpleGrid, Stack, Text, ThemeIcon } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ChevronRight, FilePen, ImageOff, Languages, MapPinOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Collection, Dashboard } from '../api/api-types';
import { dashboardQuery } from '../api/queries';
import { AnnounceClosureButton } from '../closures/announce-closure-button';
import { COLLECTION_ICONS } from '../content/collection-icons';
import { CardColumns, CardRows } from '../ui/card-layout';
import { COLLECTIONS } from '../lib/taxonomy';
import { Page } from '../shell/page';
import { MascotMessage } from '../ui/mascot-message';
import { QueryBoundary } from '../ui/query-boundary';
import { SectionCard } from '../ui/section-card';
import { getAttentionItems, type AttentionItem, type AttentionKind } from './attention-items';
import { ClosuresCard } from './closures-card';
import { RecentItemsCard } from './recent-items-card';

const ATTENTION_STYLES: Record<AttentionKind, { Icon: LucideIcon; color: string }> = {
  unpublished_spot: { Icon: MapPinOff, color: 'red' },
  missing_translation: { Icon: Languages, color: 'yellow' },
  missing_photo: { Icon: ImageOff, color: 'yellow' },
  draft: { Icon: FilePen, color: 'gray' },
};

export function DashboardPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(dashboardQuery);

  return (
    <Page title={t('dashboard.title')} actions={<AnnounceClosureButton />}>
      <QueryBoundary query={query}>
        {(dashboard) => (
          <Stack gap="sm">
            <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
              {COLLECTIONS.map((collection) => (
                <CollectionTile key={collection} collection={collection} dashboard={dashboard} />
              ))}
            </SimpleGrid>
            <CardColumns>
              <CardRows>
                <SectionCard title={t('dashboard.attention')}>
                  <AttentionList items={getAttentionItems(dashboard)} />
                </SectionCard>
                <ClosuresCard />
              </CardRows>
              <RecentItemsCard />
            </CardColumns>
          </Stack>
        )}
      </QueryBoundary>
    </Page>
  );
}

function CollectionTile({ collection, dashboard }: { collection: Collection; dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const Icon = COLLECTION_ICONS[collection];

  return (
    <Paper
      component={Link}
      to={`/${collection}`}
      className="mantine-focus-auto"
      withBorder
      radius={8}
      p="md"
      c="inherit"
    >
      <Group gap="xs">
        <ThemeIcon variant="light" size={32}>
          <Icon size={18} />
        </ThemeIcon>
        <Text size="sm" fw={700}>
          {t(`collections.${collection}.title`)}
        </Text>
      </Group>
      <Group gap={6} align="baseline" mt="sm">
        <Text fz={28} fw={700} lh={1}>
          {dashboard[collection].publishedCount}
        </Text>
        <Text size="xs" c="dimmed">
          {t('dashboard.publishedSuffix')}
        </Text>
      </Group>
    </Paper>
  );
}

function AttentionList({ items }: { items: AttentionItem[] }): ReactNode {
  const { t } = useTranslation();

  if (items.length === 0) {
    return (
      <MascotMessage
        pose="celebrating"
        title={t('dashboard.complete')}
        description={t('dashboard.completeDescription')}
      />
    );
  }
  return items.map(({ kind, collection, count, listPath }) => {
    const { Icon, color } = ATTENTION_STYLES[kind];
    return (
      <NavLink
        key={listPath}
        component={Link}
        to={listPath}
        label={t(`dashboard.kinds.${kind}`, { collection: t(`collections.${collection}.title`) })}
        description={t(`dashboard.effects.${kind}`)}
        leftSection={
          <ThemeIcon variant="light" color={color} size={36}>
            <Icon size={18} />
          </ThemeIcon>
        }
        rightSection={
          <Group gap={8} fw={700}>
            {count}
            <ChevronRight size={16} />
          </Group>
        }
      />
    );
  });
}
