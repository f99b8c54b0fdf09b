/**
 * Lists the texts that do not fit and the controls that are too small to touch.
 * Playwright serializes this function into the page, so it can refer to nothing outside itself.
 */
export function listLayoutDefects(): string[] {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE_PX = 1;
  const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';
  const CONTROL_SELECTOR = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider']
    .map((role) => `[role="${role}"]`)
    .join();

  function queryVisible(selector: string): Element[] {
    return [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  }

  /** Returns one list of boxes for each word, with one box for each line that the word is on. */
  function measureWords(text: Element): DOMRect[][] {
    const words: DOMRect[][] = [];
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
      for (const match of (node.textContent ?? '').matchAll(/[\p{L}\p{N}]+/gu)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        words.push([...range.getClientRects()].filter(({ width }) => width > 0));
      }
    }
    return words;
  }

  /** Returns the boxes of the ancestors below the nearest one that scrolls along `axis`. */
  function measureContainers(element: Element, axis: 'overflowX' | 'overflowY'): DOMRect[] {
    const parent = element.parentElement;
    if (parent === null || getComputedStyle(parent)[axis] === 'auto') return [];
    const box = parent.getBoundingClientRect();
    // A negative margin extends a view beyond its own containers on purpose.
    const isExtended = parseFloat(getComputedStyle(parent).marginLeft) < 0;
    const outerBoxes = isExtended ? [] : measureContainers(parent, axis);
    return box.width > 0 && box.height > 0 ? [box, ...outerBoxes] : outerBoxes;
  }

  function findTextDefect(text: Element): string | null {
    const words = measureWords(text);
    const boxes = words.flat();
    const isTruncated =
      getComputedStyle(text).textOverflow === 'ellipsis' &&
      (text.scrollWidth > text.clientWidth ||
        boxes.some(({ y, height }) => y + height / 2 > text.getBoundingClientRect().bottom));
    if (isTruncated) return 'Truncated text';
    // An email address can be longer than any line.
    if (!text.textContent.includes('@') && words.some((lines) => lines.length > 1))
      return 'Line break inside a word';

    const hasHorizontalOverflow = measureContainers(text, 'overflowX').some(({ left, right }) =>
      boxes.some((box) => box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX),
    );
    if (hasHorizontalOverflow) return 'Horizontal overflow';

    // The top and bottom fifths of a word's box are the font's leading, which holds no glyph.
    const hasVerticalOverflow = measureContainers(text, 'overflowY').some(({ top, bottom }) =>
      boxes.some((box) => box.top + box.height / 5 < top || box.bottom - box.height / 5 > bottom),
    );
    return hasVerticalOverflow ? 'Vertical overflow' : null;
  }

  const textDefects = queryVisible(TEXT_SELECTOR).flatMap((text) => {
    const defect = findTextDefect(text);
    return defect === null ? [] : `${defect}: ${text.textContent}`;
  });
  const controlDefects = queryVisible(CONTROL_SELECTOR).flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) >= MIN_TOUCH_SIZE - TOLERANCE_PX / 2
      ? []
      : `Touch target of ${Math.round(width)}x${Math.round(height)}: ${control.ariaLabel ?? control.textContent}`;
  });
  return [...textDefects, ...controlDefects];
}
