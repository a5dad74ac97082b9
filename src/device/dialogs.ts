import { Alert } from 'react-native';

export type Confirmation = { title: string; message?: string; confirmLabel: string; cancelLabel: string };

export type DialogsCapability = {
  /** Asks before a destructive action. Resolves to false when the user cancels or dismisses the dialog. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
};

export const nativeDialogs: DialogsCapability = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
