/** Prints a measured figure beside its target. A missed target makes the process exit with 1. */
export function reportTarget(name: string, measured: string, target: string, isMet: boolean): void {
  console.log(`${isMet ? 'met   ' : 'MISSED'}  ${name}: ${measured} (target: ${target})`);
  if (!isMet) process.exitCode = 1;
}

export function formatPercent(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count}/${totalCount})`;
}

export function reportCountTarget(name: string, count: number, minCount: number): void {
  reportTarget(name, String(count), `at least ${minCount}`, count >= minCount);
}

export function reportPercentTarget(
  name: string,
  count: number,
  totalCount: number,
  minPercent: number,
): void {
  const isMet = (100 * count) / totalCount >= minPercent;
  reportTarget(name, formatPercent(count, totalCount), `at least ${minPercent}%`, isMet);
}
