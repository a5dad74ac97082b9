import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Cell } from '@/components/ui/cell';
import { FieldError } from '@/components/ui/field-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-connection';
import { useRequest } from '@/hooks/use-request';
import { useStores } from '@/hooks/use-stores';
import { useUser } from '@/hooks/use-user';
import { getErrorMessage } from '@/services/error-message';

/** Connects or disconnects the social network. Hidden when the server has no provider; leads to sign-in without a user. */
export function SocialCell(): ReactElement | null {
  const { t } = useTranslation();
  const { socialProvider, connectSocialAccount, disconnectSocialAccount } = useStore(useStores().session);
  const user = useUser();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isPending, runRequest } = useRequest((error) => setErrorMessage(getErrorMessage(error, t)));
  if (!socialProvider) return null;

  const isLinked = user?.socialLinked === true;
  const toggleLink = async (): Promise<void> => {
    setErrorMessage(null);
    await (isLinked ? disconnectSocialAccount() : connectSocialAccount(socialProvider));
    setIsSheetOpen(false);
  };

  return (
    <>
      <Cell
        icon={Link}
        title={t('settings.social.title')}
        value={t(isLinked ? 'settings.social.connected' : 'settings.social.notConnected')}
        onPress={() => (user ? setIsSheetOpen(true) : router.navigate('/sign-in'))}
      />
      <Sheet
        isOpen={isSheetOpen && user !== null}
        title={t('settings.social.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="$textSecondary" paddingHorizontal={4}>
          {t('settings.social.message')}
        </Text>
        <FieldError message={isOffline ? t('offline.needsConnection') : errorMessage} />
        <Button
          label={t(isLinked ? 'settings.social.disconnect' : 'settings.social.connect', {
            provider: socialProvider.name,
          })}
          variant={isLinked ? 'secondary' : 'primary'}
          marginTop="$cardGap"
          disabled={isOffline}
          isLoading={isPending}
          onPress={() => runRequest(toggleLink)}
        />
      </Sheet>
    </>
  );
}
