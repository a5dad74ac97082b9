import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { IconLabel } from '@/components/ui/icon-label';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLastSyncedAt } from '@/hooks/use-connection';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { formatTimestamp } from '@/lib/format';
import { truncateText } from '@/lib/text-input';
import type { User } from '@/services/api-types';

function Avatar({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      aria-hidden
      width={54}
      height={54}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentBackground"
    >
      {children}
    </View>
  );
}

function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastSyncedAt = useLastSyncedAt();
  const changeCount = useStore(useStores().userRecords, (state) => state.pendingMutationCount);

  if (changeCount > 0) return <IconLabel icon={RefreshCw} label={t('settings.syncPending', { changeCount })} />;
  if (lastSyncedAt === null) return null;
  return (
    <IconLabel icon={RefreshCw} label={t('settings.syncedAt', { time: formatTimestamp(lastSyncedAt, language) })} />
  );
}

export function AccountCard({ user }: { user: User }): ReactElement {
  return (
    <XStack alignItems="center" gap={14} padding={16}>
      <Avatar>
        <Text variant="heading" color="$accent" allowFontScaling={false}>
          {truncateText(user.displayName, 1).toUpperCase()}
        </Text>
      </Avatar>
      <YStack flex={1} gap={2}>
        <Text variant="title">{user.displayName}</Text>
        <Text color="$textSecondary" language="en">
          {user.email}
        </Text>
        <SyncStatus />
      </YStack>
    </XStack>
  );
}

export function SignInCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      gap={14}
      padding={16}
      paddingRight={14}
      onPress={() => router.navigate('/sign-in')}
    >
      <Avatar>
        <Icon icon={UserRound} size={26} color="accent" />
      </Avatar>
      <YStack flex={1} gap={2}>
        <Text variant="title">{t('account.signIn')}</Text>
        <Text color="$textSecondary">{t('settings.signInHint')}</Text>
      </YStack>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}
