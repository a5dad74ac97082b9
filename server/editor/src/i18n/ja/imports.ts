import type { imports as english } from '../en/imports';
import type { Translation } from '../translation';

export const imports: Translation<typeof english> = {};
