import type { Tint } from '../../components/tints';
import type { ConnectionColor } from '../../connections/connection';

export const CONNECTION_TINTS: Record<ConnectionColor, Tint> = {
  blue: 'link',
  green: 'success',
  orange: 'warning',
  red: 'danger',
  purple: 'keyword',
};
