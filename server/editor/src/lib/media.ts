export function getThumbnailUrl(mediaUrl: string): string {
  return `${mediaUrl}?size=list`;
}
