/// <reference lib="dom" />

/**
 * Runs in the page, so it can use nothing from outside itself. It lists what is wrong with the screen
 * in front: a target too small for a thumb, and words that are cut off, broken or out of their box.
 */
export function layoutFaults({largeText}: {largeText: boolean}): string[] {
  const TARGET = 48;
  /** Seven days share the width of a calendar. */
  const DAY_WIDTH = 32;
  const DAY = /^(\d{4}年\d+月\d+日|\d+ \w+ \d{4})/;
  const TARGETS =
    'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab]';
  const WORD_OR_AMOUNT = /¥[\d,]*\d|(?<![^\s(])[A-Za-z]+(?![\w@/-]|\.\w)/g;
  const ROUNDING = 1;

  const faults = new Set<string>();
  const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.innerText;
  const isDay = (element: HTMLElement) =>
    DAY.test(element.closest('[role=radio]')?.ariaLabel ?? '');
  /** Tabs, charts, days and the one line of a header keep their size under large text. */
  const keepsItsSize = (element: HTMLElement) =>
    element.closest('[role=tab], [role=img]') ||
    isDay(element) ||
    (element.role === 'heading' && getComputedStyle(element).whiteSpace === 'nowrap');
  const inFront = (selector: string) =>
    [...document.body.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        !element.closest('[aria-hidden=true]') &&
        element.checkVisibility() &&
        !(largeText && keepsItsSize(element)),
    );

  function boxesOf(node: Node, from: number, length: number) {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, from + length);
    return [...range.getClientRects()].filter(box => box.width > 0);
  }

  /** Whether it lies within all that holds it, as far out as a row that scrolls sideways. */
  function isHeld(inner: DOMRect, holder: HTMLElement | null): boolean {
    if (!holder || /auto|scroll/.test(getComputedStyle(holder).overflowX)) {
      return true;
    }
    const {left, right, width} = holder.getBoundingClientRect();
    const {overflowX, borderRightWidth} = getComputedStyle(holder);
    const hasEdge =
      holder === document.body || overflowX !== 'visible' || borderRightWidth !== '0px';
    const crosses = inner.left < left - ROUNDING || inner.right > right + ROUNDING;
    return !(width > 0 && hasEdge && crosses) && isHeld(inner, holder.parentElement);
  }

  for (const target of inFront(TARGETS)) {
    const {offsetWidth: width, offsetHeight: height} = target;
    if (height < TARGET || width < (isDay(target) ? DAY_WIDTH : TARGET)) {
      faults.add(`target of ${width}×${height}: ${nameOf(target)}`);
    }
  }

  const ruler = document.createElement('canvas').getContext('2d')!;
  for (const input of inFront('input[placeholder]') as HTMLInputElement[]) {
    const {fontSize, fontFamily} = getComputedStyle(input);
    ruler.font = `${fontSize} ${fontFamily}`;
    if (ruler.measureText(input.placeholder).width > input.clientWidth + ROUNDING) {
      faults.add(`cut placeholder: ${input.placeholder}`);
    }
  }

  for (const element of inFront(':not(textarea)')) {
    for (const node of [...element.childNodes].filter(child => child instanceof Text)) {
      const runs = (pattern: RegExp) =>
        [...node.data.matchAll(pattern)].map(run => boxesOf(node, run.index, run[0].length));
      if (
        runs(/\S+/g)
          .flat()
          .some(box => !isHeld(box, element))
      ) {
        faults.add(`cut off: ${node.data}`);
      }
      if (runs(WORD_OR_AMOUNT).some(boxes => boxes.some(box => box.top !== boxes[0]!.top))) {
        faults.add(`broken word: ${node.data}`);
      }
    }
  }
  return [...faults];
}
