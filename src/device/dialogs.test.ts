import { Alert } from 'react-native';

import { nativeDialogs } from '@/device/dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const CONFIRMATION = { title: 'Delete account?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

describe('nativeDialogs.confirmAction', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('maps the %s button to %s', async (buttonLabel, expectedResult) => {
    const result = nativeDialogs.confirmAction(CONFIRMATION);

    alert.mock.lastCall?.[2]?.find((button) => button.text === buttonLabel)?.onPress?.(undefined as never);

    await expect(result).resolves.toBe(expectedResult);
  });

  it("resolves to false when Android's back button dismisses the dialog", async () => {
    const result = nativeDialogs.confirmAction(CONFIRMATION);

    alert.mock.lastCall?.[3]?.onDismiss?.();

    await expect(result).resolves.toBe(false);
  });
});
