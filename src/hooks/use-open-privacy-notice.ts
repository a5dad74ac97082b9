import { useLanguage } from '@/hooks/use-language';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useStores } from '@/hooks/use-stores';

/** Returns a function that opens the server's privacy notice in the user's language. */
export function useOpenPrivacyNotice(): () => void {
  const { apiBaseUrl } = useStores();
  const language = useLanguage();
  const openUrl = useOpenUrl();

  return () => openUrl(`${apiBaseUrl}/privacy?lang=${language}`);
}
