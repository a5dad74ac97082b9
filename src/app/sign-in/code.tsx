import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '@/components/account/code-screen';
import { parseLikeTarget } from '@/lib/likes';

export default function CodeRoute(): ReactElement {
  const params = useLocalSearchParams<{ email?: string; targetType?: string; targetId?: string }>();
  if (!params.email) return <Redirect href="/sign-in" />;
  return <CodeScreen email={params.email} likeTarget={parseLikeTarget(params)} />;
}
