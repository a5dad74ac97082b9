import { getLocalizedText } from '@/lib/localized-text';
import { memoize } from '@/lib/memoize';
import type { Language, LocalizedText } from '@/services/api-types';

/** On Hermes for Android, `localeCompare` constructs a collator on every call. */
const getCollator = memoize((language: Language) => new Intl.Collator(language));

type RankingOptions<Item> = {
  language: Language;
  getLikeCount: (item: Item) => number;
  getName: (item: Item) => LocalizedText;
};

/** Returns a copy of `items` sorted by like count, descending, then by displayed name. */
export function sortByLikeCount<Item>(
  items: readonly Item[],
  { language, getLikeCount, getName }: RankingOptions<Item>,
): Item[] {
  const collator = getCollator(language);
  return items
    .map((item) => ({ item, likeCount: getLikeCount(item), name: getLocalizedText(getName(item), language) }))
    .sort((first, second) => second.likeCount - first.likeCount || collator.compare(first.name, second.name))
    .map(({ item }) => item);
}
