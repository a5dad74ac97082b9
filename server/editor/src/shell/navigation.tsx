import { ActionIcon, Box, Divider, Drawer, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { LayoutDashboard, Megaphone, Menu, Users, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { dashboardQuery } from '../api/queries';
import { COLLECTION_ICONS } from '../content/collection-icons';
import { COLLECTIONS } from '../lib/taxonomy';
import { AccountSummary } from '../session/account-summary';
import { useCurrentUser } from '../session/use-current-user';
import { Brand } from './brand';
import { LanguageSwitch } from './language-switch';
import classes from './shell.module.css';

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const dashboard = useQuery(dashboardQuery).data;

  const renderLink = (to: string, Icon: LucideIcon, label: string, count?: number): ReactNode => (
    <NavLink key={to} to={to} end={to === '/'} className={classes.link} onClick={onNavigate}>
      <Icon size={18} />
      {label}
      <span className={classes.count}>{count}</span>
    </NavLink>
  );

  return (
    <Stack component="nav" aria-label={t('navigation.menu')} gap={2} mih="100dvh" p={12}>
      <Box px={4} pb={22}>
        <Brand />
      </Box>
      {renderLink('/', LayoutDashboard, t('dashboard.title'))}
      {COLLECTIONS.map((collection) =>
        renderLink(
          `/${collection}`,
          COLLECTION_ICONS[collection],
          t(`collections.${collection}.title`),
          dashboard?.[collection].totalCount,
        ),
      )}
      <Divider my={8} />
      {renderLink('/closures', Megaphone, t('closures.title'))}
      {user.role === 'admin' && renderLink('/staff', Users, t('staff.title'))}
      <Stack gap={12} mt="auto" pt="md">
        <LanguageSwitch />
        <Divider />
        <AccountSummary />
      </Stack>
    </Stack>
  );
}

/** The menu button that replaces the sidebar on a narrow window. */
export function NavigationDrawer(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <ActionIcon aria-label={t('navigation.menu')} hiddenFrom="md" size={44} ml={-10} onClick={open}>
        <Menu size={22} />
      </ActionIcon>
      <Drawer.Root opened={isOpen} onClose={close} size={260}>
        <Drawer.Overlay />
        <Drawer.Content aria-label={t('navigation.menu')}>
          <Navigation onNavigate={close} />
        </Drawer.Content>
      </Drawer.Root>
    </>
  );
}
