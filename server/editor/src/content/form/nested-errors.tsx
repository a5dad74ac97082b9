import { Input } from '@mantine/core';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { omitBy } from 'es-toolkit';
import type { ReactNode } from 'react';

function isWithin(path: string, parentPath: string): boolean {
  return path === parentPath || path.startsWith(`${parentPath}.`);
}

/** Returns the first error at `parentPath` or below it. */
export function findNestedError(errors: FormErrors, parentPath: string): ReactNode {
  return Object.entries(errors).find(([path]) => isWithin(path, parentPath))?.[1];
}

export function clearNestedErrors(form: Pick<UseFormReturnType<unknown>, 'setErrors'>, parentPath: string): void {
  form.setErrors((errors) => omitBy(errors, (_message, path) => isWithin(path, parentPath)));
}

/** The error of a field that is not a single input. */
export function FieldError({ errors, path }: { errors: FormErrors; path: string }): ReactNode {
  const message = findNestedError(errors, path);
  return message ? <Input.Error>{message}</Input.Error> : null;
}
