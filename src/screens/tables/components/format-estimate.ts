import { formatCompactNumber } from '../../../charts/value-ticks';

/** Such as "~1.9K". The database's estimate is good for two digits at best. */
export function formatEstimate(rowEstimate: number): string {
  return `~${formatCompactNumber(Number(rowEstimate.toPrecision(2)))}`;
}
