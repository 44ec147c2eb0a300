import { z } from 'zod';
import { t } from '../i18n';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,;]+(\.[^\s@.,;]+)+$/;
const CODE_PATTERN = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/;
/** Contacts and mail apps put these around copied text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Also accepts the pasted forms "Name <address>" and "mailto:address". */
function normalizeEmail(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  const address = /^[^<>]*<([^<>]+)>$/.exec(visibleText)?.[1] ?? visibleText;
  return address
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replaceAll('’', "'");
}

export const signInFormSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .min(1, t('account.signIn.emailRequired'))
    .max(MAX_EMAIL_LENGTH, t('account.signIn.emailInvalid'))
    .regex(EMAIL_PATTERN, t('account.signIn.emailInvalid')),
});

/**
 * Returns the digits of the code field after an edit changed `previousCode` to `text`,
 * or null if there are too many. A pasted code replaces the digits typed before it.
 */
export function parseCodeInput(
  text: string,
  previousCode: string,
): string | null {
  const normalizedText = text.normalize('NFKC');
  const insertedText = normalizedText.slice(previousCode.length);
  const match =
    CODE_PATTERN.exec(insertedText) ?? CODE_PATTERN.exec(normalizedText);
  const digits = (match?.[0] ?? normalizedText).replace(/\D/g, '');
  return digits.length <= CODE_LENGTH ? digits : null;
}
