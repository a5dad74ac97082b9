import { notifications } from '@mantine/notifications';
import { Check, CircleAlert } from 'lucide-react';

import { getErrorMessage } from '../api/api-error';
import { getColor } from '../theme';

const ERROR_DURATION_MS = 10_000;

export function showSuccess(message: string): void {
  notifications.show({ title: message, message: null, color: getColor('success'), icon: <Check size={16} /> });
}

export function showErrorMessage(message: string): void {
  notifications.show({
    title: message,
    message: null,
    color: getColor('danger'),
    icon: <CircleAlert size={16} />,
    autoClose: ERROR_DURATION_MS,
  });
}

export function showError(error: Error): void {
  showErrorMessage(getErrorMessage(error));
}
