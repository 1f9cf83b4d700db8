// These functions run inside the page, so they cannot refer to anything outside their own body.

/** Imitates the phone's text size setting. The tab bar and navigation bar limit it on a phone. */
export function scaleText(scaleByFontSize: Record<number, number>): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[data-testid=screen] :is([dir=auto], input)'),
  ];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = scaleByFontSize[fontSize] ?? 1;
    // Unlike CSS, the phone's layout engine lets text shrink below its longest word.
    element.style.overflowWrap = 'anywhere';
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Returns the height of the content that is scrolled out of view, ignoring virtualized lists. */
export function measureHiddenHeight(): number {
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter((element) => !element.closest('[aria-hidden=true], [testid]'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Lists text that leaves its container, and controls that are unlabelled or too small. */
export function listLayoutFaults(): string[] {
  const faults: string[] = [];
  const selector =
    '[dir=auto], input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isInApp = element.closest('[data-testid=screen], [role=tablist]') !== null;
    if (!isInApp || width === 0 || element.closest('[aria-hidden=true]')) continue;
    // A swiped row leaves the screen by design.
    if (element.closest('[style*="translateX(-"]')) continue;
    const name = element.ariaLabel ?? element.textContent;
    const parentRight = element.parentElement?.getBoundingClientRect().right ?? right;
    const isClipped = element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1;
    if (isClipped || left < -1 || right > Math.min(parentRight, innerWidth) + 1) {
      faults.push(`overflow: ${name}`);
    }
    if (element.matches('[dir=auto]:not(input)')) continue;
    if (!element.ariaLabel) faults.push(`no label: ${name}`);
    if (height < 47.5 || width < 40) faults.push(`small target: ${name}`);
  }
  return faults;
}
