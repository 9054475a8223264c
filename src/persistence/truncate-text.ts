/** `maxLength` counts code points, as the field schemas do, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most 2 code units. The first slice bounds the work for a text of any length.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join("");
}
