import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Cell } from '@/components/ui/cell';
import { TextInputSheet } from '@/components/ui/text-input-sheet';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';
import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/text-input';
import type { User } from '@/services/api-types';

export function DisplayNameCell({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { updateDisplayName } = useStores().session.getState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Cell icon={Pencil} title={t('settings.displayName.title')} onPress={() => setIsSheetOpen(true)} />
      <TextInputSheet
        isOpen={isSheetOpen}
        title={t('settings.displayName.title')}
        label={t('settings.displayName.label')}
        initialValue={user.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSave={updateDisplayName}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function SignOutCell(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useStores().session.getState();
  const { startAction } = useConfirmedAction('settings.signOut', signOut);

  return <Cell icon={LogOut} title={t('settings.signOut.title')} trailingIcon={null} onPress={startAction} />;
}

export function DeleteAccountCell(): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount } = useStores().session.getState();
  const showToast = useShowToast();
  const { isPending, startAction } = useConfirmedAction('settings.deleteAccount', async () => {
    await deleteAccount();
    showToast({ message: t('settings.deleteAccount.deleted') });
  });

  return (
    <Cell
      icon={Trash}
      title={t('settings.deleteAccount.title')}
      trailingIcon={null}
      isDestructive
      isLoading={isPending}
      onPress={startAction}
    />
  );
}
