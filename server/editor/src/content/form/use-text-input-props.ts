import { useForceUpdate } from '@mantine/hooks';
import { startTransition, type ChangeEvent } from 'react';

import type { FormInputs } from '../content-definition';

type TextInputProps = { value?: string; onChange: (change: string | ChangeEvent) => void };

/**
 * Like `form.getInputProps`, but a keystroke renders only this input at once. The rest of the page, with its maps and
 * preview, follows in a transition, so typing does not lag. `form.getValues()` is always current.
 */
export function useTextInputProps(form: FormInputs, path: string): TextInputProps {
  const renderInput = useForceUpdate();
  const inputProps: TextInputProps = form.getInputProps(path);

  return {
    ...inputProps,
    onChange: (change) => {
      startTransition(() => inputProps.onChange(change));
      renderInput();
    },
  };
}
