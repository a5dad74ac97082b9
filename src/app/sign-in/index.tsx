import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmailScreen } from '@/components/account/email-screen';
import { parseLikeTarget } from '@/lib/likes';

export default function EmailRoute(): ReactElement {
  const params = useLocalSearchParams<{ targetType?: string; targetId?: string }>();
  return <EmailScreen likeTarget={parseLikeTarget(params)} />;
}
