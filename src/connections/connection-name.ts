import { t } from '../i18n';
import { MAX_NAME_LENGTH } from './connection';

/** Shortens `name` so that it is valid with `suffix` appended. */
export function truncateName(name: string, suffix = ''): string {
  const characters = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}

/** Returns the first of "name copy", "name copy 2" and so on that is not in `existingNames`. */
export function buildCopyName(name: string, existingNames: string[]): string {
  for (let count = 1; ; count += 1) {
    const copyName = truncateName(name, t('connections.copySuffix', { count }));
    if (!existingNames.includes(copyName)) {
      return copyName;
    }
  }
}
