/** Prints a measured figure beside its target. A missed target makes the process exit with 1. */
export function reportTarget(name: string, measured: string, target: string, isMet: boolean): void {
  console.log(`${isMet ? 'met   ' : 'MISSED'}  ${name}: ${measured} (target: ${target})`);
  if (!isMet) process.exitCode = 1;
}

export function formatPercent(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count}/${totalCount})`;
}
