import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/hooks/use-toast';
import { hasErrorStatus } from '@/services/api-errors';
import { getErrorMessage } from '@/services/error-message';

/** Returns a function that explains a failed request in a toast. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return (error) => {
    // A 401 has already signed the user out and shown its own message.
    if (!hasErrorStatus(error, 401)) showToast({ message: getErrorMessage(error, t) });
  };
}
