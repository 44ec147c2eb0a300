import { deburr, memoize, uniq } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { createWordSet } from '../sql/tokens';
import { splitWords } from './split-words';

export interface TermMatch {
  /** A term of the question. */
  term: string;
  /** `EXACT_MATCH` for the same stem, and less for a similar word. */
  strength: number;
}

export interface IdentifierMatch {
  termMatches: TermMatch[];
  /** From 0 to 1: how much of the identifier the question contains. */
  coverage: number;
}

export const EXACT_MATCH = 1;
const SIMILAR_MATCH = 0.5;
const MIN_SIMILAR_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 1;
const NO_MATCH: IdentifierMatch = { termMatches: [], coverage: 0 };
const NUMBER = /^\d+$/;

const STOP_WORDS = createWordSet(`
  a all an and any are as at be been by did do does each for from give had has have how i in is it
  many me much my no not of on or our per that the their them there these they this those to was we
  were what when where which who with`);
/** Thai, Lao, Japanese and Chinese, which have no spaces, and Korean, which attaches particles to words. */
const UNSEGMENTED_SCRIPT =
  /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Returns a function that compares a table or column name with `question`. It analyses each name once. */
export function createIdentifierMatcher(
  question: string,
): (identifier: string) => IdentifierMatch {
  const questionTerms = uniq(
    splitWords(question.normalize('NFKC')).flatMap(extractTerms),
  );
  const matchWord = memoize((word: string) =>
    extractTerms(word).map(term => matchTerm(term, questionTerms)),
  );
  const matchSegment = memoize((segment: string) =>
    splitWords(segment).flatMap(word => matchWord(word)),
  );
  return memoize((identifier: string) => {
    const termMatches: TermMatch[] = [];
    let termCount = 0;
    let strengthSum = 0;
    // Segments repeat across a schema, so most are split and compared only once.
    for (const segment of identifier.split('_')) {
      for (const matches of matchSegment(segment)) {
        termMatches.push(...matches);
        termCount++;
        strengthSum += matches[0]?.strength ?? 0;
      }
    }
    // A number alone is no evidence: "top 5" does not refer to `backup_5`.
    return termMatches.every(({ term }) => NUMBER.test(term))
      ? NO_MATCH
      : { termMatches, coverage: strengthSum / termCount };
  });
}

/** Returns the stem of `word`, or its character pairs in a script without word boundaries. */
function extractTerms(word: string): string[] {
  if (UNSEGMENTED_SCRIPT.test(word)) {
    const text = word.normalize('NFKC');
    const length = Math.max(text.length - 1, 1);
    return Array.from({ length }, (_, index) => text.slice(index, index + 2));
  }
  return STOP_WORDS.has(word) ? [] : [stemmer(deburr(word))];
}

/** Returns the strongest match first. */
function matchTerm(
  identifierTerm: string,
  questionTerms: string[],
): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const term of questionTerms) {
    if (term === identifierTerm) {
      matches.unshift({ term, strength: EXACT_MATCH });
    } else if (areSimilar(term, identifierTerm)) {
      matches.push({ term, strength: SIMILAR_MATCH });
    }
  }
  return matches;
}

/** Covers compounds (orderitem), abbreviations (cust) and inflections that the English stemmer leaves. */
function areSimilar(first: string, second: string): boolean {
  const shorter = first.length < second.length ? first : second;
  const longer = first.length < second.length ? second : first;
  if (shorter.length < MIN_SIMILAR_LENGTH) {
    return longer.includes(shorter) && UNSEGMENTED_SCRIPT.test(shorter);
  }
  const prefixLength = Math.max(
    MIN_SIMILAR_LENGTH,
    shorter.length - MAX_SUFFIX_LENGTH,
  );
  return (
    longer.includes(shorter) ||
    longer.startsWith(shorter.slice(0, prefixLength))
  );
}
