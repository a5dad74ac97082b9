import type { Catalog } from '@/i18n/en';

export const ar: Catalog['ar'] = {};
