const WORD =
  /\p{Lu}{2,}s?(?!\p{Ll})|\p{Lu}?[\p{Ll}\p{M}]+|\p{Lu}|[\p{Lo}\p{Lm}\p{M}]+|\p{N}+/gu;

/** Splits prose, snake_case and camelCase in any script into lower-case words. */
export function splitWords(text: string): string[] {
  return (text.match(WORD) ?? []).map(word => word.toLowerCase());
}
