import { sumBy } from 'es-toolkit';

/** Upper estimates for the system fonts, as multiples of the font size. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,:;'|! ]/, 0.3],
  [/[frt()/-]/, 0.44],
  [/[mwMW@%…]/, 0.98],
  [/[A-Z]/, 0.74],
  [/[ -~à-ÿ]/, 0.63],
  [/[\u00a0-\u1fff]/, 0.8],
];
/** East Asian characters and emoji. */
const FULL_WIDTH = 1.25;

/** SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const getWidth = (character: string): number =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    FULL_WIDTH;
  return sumBy([...text], getWidth) * fontSize;
}

export function estimateMaxWidth(texts: string[], fontSize: number): number {
  return Math.max(0, ...texts.map(text => estimateTextWidth(text, fontSize)));
}

/** Shortens `text` with an ellipsis if it is wider than `maxWidth`. */
export function truncateText(
  text: string,
  maxWidth: number,
  fontSize: number,
): string {
  const maxPrefixWidth = maxWidth - estimateTextWidth('…', fontSize);
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += estimateTextWidth(character, fontSize);
    if (width > maxWidth) {
      return `${prefix.trimEnd()}…`;
    }
    if (width <= maxPrefixWidth) {
      prefix += character;
    }
  }
  return text;
}
