function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Orders names without regard to case. `localeCompare` is too slow on Hermes for thousands of tables. */
export function compareNames(left: string, right: string): number {
  return (
    compareText(left.toLowerCase(), right.toLowerCase()) ||
    compareText(left, right)
  );
}
