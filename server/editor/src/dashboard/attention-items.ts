import type { Collection, ContentWarning, Dashboard } from '../api/api-types';
import { COLLECTIONS } from '../lib/taxonomy';

export type AttentionKind = ContentWarning | 'draft';
export type AttentionItem = { kind: AttentionKind; collection: Collection; count: number; listPath: string };

/** In descending order of the effect on visitors. */
const ATTENTION_KINDS: AttentionKind[] = ['unpublished_spot', 'missing_translation', 'missing_photo', 'draft'];

/** Returns each non-zero count that needs attention, with the path of the list that shows those items. */
export function getAttentionItems(dashboard: Dashboard): AttentionItem[] {
  return ATTENTION_KINDS.flatMap((kind) =>
    COLLECTIONS.map((collection) => {
      const { draftCount, warningCounts } = dashboard[collection];
      return kind === 'draft'
        ? { kind, collection, count: draftCount, listPath: `/${collection}?status=draft` }
        : { kind, collection, count: warningCounts[kind], listPath: `/${collection}?warning=${kind}` };
    }),
  ).filter((item) => item.count > 0);
}
