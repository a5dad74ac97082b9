import type { UseFormReturnType } from '@mantine/form';
import type { ComponentType } from 'react';

import type { Collection, ContentMetadata, Language } from '../api/api-types';
import type { ContentValues } from './content-values';

export type ContentItem<Values> = { metadata: ContentMetadata; values: Values };
export type FieldsProps<Values> = { form: UseFormReturnType<Values> };
/** Any form, for a component that binds its inputs by path. */
export type FormInputs = Pick<UseFormReturnType<unknown>, 'getInputProps'>;
export type PreviewProps<Values> = { values: Values; language: Language };

/** What a content type adds to the form page that all four share. */
export type ContentDefinition<Values extends ContentValues> = {
  collection: Collection;
  emptyValues: Values;
  Fields: ComponentType<FieldsProps<Values>>;
  Preview: ComponentType<PreviewProps<Values>>;
  /** Additional entries of a saved item's menu. */
  MenuItems?: ComponentType<{ id: string }>;
};
