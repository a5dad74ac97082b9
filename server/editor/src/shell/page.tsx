import { Anchor, Flex, Group, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { getColor } from '../theme';
import { NavigationDrawer } from './navigation';
import classes from './shell.module.css';

type PageProps = {
  title: string;
  parent?: { label: string; to: string };
  badge?: ReactNode;
  actions?: ReactNode;
  aside?: ReactNode;
  children: ReactNode;
};

/** A screen's sticky header, its content and an optional side panel. */
export function Page({ title, parent, badge, actions, aside, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(`${title} | ${t('brand.name')}`);

  return (
    <>
      <header className={classes.header}>
        <Group gap={10} wrap="nowrap" flex="1 1 240px" miw={0}>
          <NavigationDrawer />
          {parent && (
            <>
              <Anchor component={Link} to={parent.to} size="sm" c="dimmed" flex="none" maw={200} py={12} truncate>
                {parent.label}
              </Anchor>
              <ChevronRight size={16} color={getColor('neutral')} />
            </>
          )}
          <Title order={1} lineClamp={1}>
            {title}
          </Title>
          {badge}
        </Group>
        <Group gap="sm">{actions}</Group>
      </header>
      <Flex flex={1} align="flex-start">
        <div className={classes.content}>{children}</div>
        {aside && <div className={classes.aside}>{aside}</div>}
      </Flex>
    </>
  );
}
