import { View } from '@tamagui/core';
import { router, useNavigation } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SignInLayout } from '@/components/account/sign-in-layout';
import { Button, TextButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useIsOffline } from '@/hooks/use-connection';
import { useOpenPrivacyNotice } from '@/hooks/use-open-privacy-notice';
import { useRequest } from '@/hooks/use-request';
import { useStores } from '@/hooks/use-stores';
import { parseEmail } from '@/lib/text-input';
import { ConnectionError } from '@/services/api-errors';
import type { LikeTarget } from '@/services/api-types';
import { getErrorMessage } from '@/services/error-message';

/** The first sign-in step. `likeTarget` is the item to like once the user has signed in. */
export function EmailScreen({ likeTarget }: { likeTarget: LikeTarget | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useStores();
  const isOffline = useIsOffline();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A connection error is shown through isOffline, so that it disappears on reconnect.
  const { isPending, runRequest } = useRequest((error) =>
    setErrorMessage(error instanceof ConnectionError ? null : getErrorMessage(error, t)),
  );

  function changeInput(text: string): void {
    setInput(text);
    setErrorMessage(null);
  }

  function requestCode(): void {
    const email = parseEmail(input);
    setErrorMessage(email === null ? t('account.email.invalid') : null);
    if (email === null) return;

    // KeyboardAvoidingView ignores a keyboard that was visible before it mounted, so the code step must show it anew.
    Keyboard.dismiss();
    runRequest(async () => {
      await session.getState().requestSignInCode(email);
      if (navigation.isFocused()) router.push({ pathname: '/sign-in/code', params: { email, ...likeTarget } });
    });
  }

  return (
    <SignInLayout
      title={t(likeTarget ? 'account.email.likeTitle' : 'account.email.title')}
      message={t('account.email.message')}
      submitButton={
        <Button label={t('account.email.submit')} disabled={isOffline} isLoading={isPending} onPress={requestCode} />
      }
    >
      <TextField
        label={t('account.email.label')}
        value={input}
        errorMessage={errorMessage}
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeInput}
        onSubmitEditing={requestCode}
      />
      {isOffline && (
        <View marginTop="$cardGap">
          <Notice icon={CloudOff} message={t('offline.needsConnection')} />
        </View>
      )}
      <TextButton
        role="link"
        alignSelf="flex-start"
        label={t('settings.about.privacyNotice')}
        onPress={openPrivacyNotice}
      />
    </SignInLayout>
  );
}
