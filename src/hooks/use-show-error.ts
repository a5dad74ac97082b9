import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/use-stores';
import { hasErrorStatus } from '@/services/api-errors';
import { getErrorMessage } from '@/services/error-message';

/** Returns a function that explains a failed request in a toast. */
export function useShowError(): (error: unknown) => void {
  const { toast } = useStores();
  const { t } = useTranslation();

  return (error) => {
    // A 401 has already signed the user out and shown its own message.
    if (!hasErrorStatus(error, 401)) toast.getState().showToast({ message: getErrorMessage(error, t) });
  };
}
