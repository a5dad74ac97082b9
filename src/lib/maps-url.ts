import type { Coordinates } from '@/lib/geo';

/** Returns the URL that opens a labelled pin in the platform's maps app. iOS has no default handler for `geo:`. */
export function getMapsUrl({ lat, lng }: Coordinates, label: string, platform: string): string {
  // Parentheses delimit the label in a geo URL, and encodeURIComponent preserves them.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${encodedLabel}`;
}
