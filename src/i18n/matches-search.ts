import { deburr } from 'es-toolkit';

function foldText(text: string): string {
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** True if `text` contains every word of `query`, ignoring case, accents and quote style. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
