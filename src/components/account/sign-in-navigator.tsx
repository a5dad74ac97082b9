import { router, Stack, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useUser } from '@/hooks/use-user';

/** The sign-in steps, as one screen of the root stack. It closes as soon as there is a user. */
export function SignInNavigator(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useUser() !== null;
  const closeSignIn = useEffectEvent(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/')));

  useEffect(() => {
    if (isSignedIn) closeSignIn();
  }, [isSignedIn]);

  return <Stack screenOptions={{ headerShown: false, animation: 'ios_from_right' }} />;
}
