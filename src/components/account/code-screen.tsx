import { XStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/account/code-input';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { Button, TextButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/use-countdown';
import { useSetLike } from '@/hooks/use-likes';
import { useRequest } from '@/hooks/use-request';
import { useStores } from '@/hooks/use-stores';
import { SIGN_IN_CODE_LENGTH } from '@/lib/text-input';
import { hasErrorStatus } from '@/services/api-errors';
import type { LikeTarget } from '@/services/api-types';
import { getErrorMessage } from '@/services/error-message';

const RESEND_DELAY_SECONDS = 30;

type CodeScreenProps = { email: string; likeTarget: LikeTarget | null };

/** The second sign-in step. It submits the code as soon as the last digit is entered. */
export function CodeScreen({ email, likeTarget }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { signIn, requestSignInCode } = useStores().session.getState();
  const setLike = useSetLike();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [hasResent, setHasResent] = useState(false);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function showError(error: unknown): void {
    const isCodeInvalid = hasErrorStatus(error, 401);
    if (isCodeInvalid) setCode('');
    setErrorMessage(isCodeInvalid ? t('account.code.invalid') : getErrorMessage(error, t));
  }
  const verification = useRequest(showError);
  const resend = useRequest(showError);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length < SIGN_IN_CODE_LENGTH) return;

    verification.runRequest(async () => {
      await signIn(email, nextCode);
      if (likeTarget) setLike(likeTarget, true);
    });
  }

  function resendCode(): void {
    changeCode('');
    resend.runRequest(async () => {
      await requestSignInCode(email);
      setHasResent(true);
      restartCountdown();
    });
  }

  return (
    <SignInLayout
      title={t('account.code.title')}
      message={
        <>
          {`${t('account.code.message')}\n`}
          <Text weight="semibold" language="en">
            {email}
          </Text>
        </>
      }
      submitButton={
        <Button
          label={t('account.signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => changeCode(code)}
        />
      }
    >
      <CodeInput code={code} errorMessage={errorMessage} onChange={changeCode} />
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" paddingLeft={4}>
        <Text aria-live="polite" color="$textSecondary">
          {t(hasResent ? 'account.code.resent' : 'account.code.validity')}
        </Text>
        <TextButton
          label={
            remainingSeconds > 0
              ? t('account.code.resendCountdown', { seconds: remainingSeconds })
              : t('account.code.resend')
          }
          disabled={remainingSeconds > 0 || resend.isPending}
          onPress={resendCode}
        />
      </XStack>
    </SignInLayout>
  );
}
