import { Flex, Group, Image, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import sunset from '../assets/sunset.webp';
import { Brand } from '../shell/brand';
import { LanguageSwitch } from '../shell/language-switch';
import { getColor } from '../theme';
import { SignInForm } from './sign-in-form';

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(`${t('session.signIn')} | ${t('brand.name')}`);

  return (
    <Flex component="main" direction={{ base: 'column', md: 'row' }} mih="100dvh" bg={getColor('card')}>
      <Image src={sunset} alt="" w={{ base: '100%', md: '58%' }} h={{ base: '34dvh', md: '100dvh' }} flex="none" />
      <Stack flex={1} p="xl">
        <Group justify="space-between">
          <Brand />
          <LanguageSwitch />
        </Group>
        <Stack w="100%" maw={380} m="auto" pb={64} gap="xs">
          <Title order={1} fz={28}>
            {t('session.title')}
          </Title>
          <Text size="sm" c="dimmed" mb="md">
            {t('session.description')}
          </Text>
          <SignInForm initialEmail="" />
        </Stack>
      </Stack>
    </Flex>
  );
}
