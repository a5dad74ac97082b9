import type { DialogsCapability } from '@/device/dialogs';

export const previewDialogs: DialogsCapability = {
  confirmAction: ({ title, message = '' }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
};
