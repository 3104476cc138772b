import type { Page } from '@playwright/test';

/** Describes each text that is clipped, breaks inside a word, or overlaps another text. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_POINTS = 2;
    // A longer word, such as an address or a reference, may break anywhere.
    const WORD_PATTERN = /(?<!\S)[\p{L}\d.,:']{2,16}(?!\S)/gu;

    function getLineBoxes(node: Text, start = 0, end = node.length): DOMRect[] {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter((box) => box.width > 0);
    }

    function getAncestors(node: Node): HTMLElement[] {
      return node.parentElement ? [node.parentElement, ...getAncestors(node.parentElement)] : [];
    }

    function isScrollable(element: HTMLElement): boolean {
      const { overflowX, overflowY } = getComputedStyle(element);
      return /auto|scroll/.test(overflowX + overflowY);
    }

    /** Text with `numberOfLines` ends in an ellipsis, so its hidden part is no fault. */
    function isTruncated(node: Text): boolean {
      return getAncestors(node).some((element) => {
        const { textOverflow, webkitLineClamp } = getComputedStyle(element);
        const hasOverflow =
          element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + TOLERANCE_POINTS;
        return hasOverflow && (textOverflow === 'ellipsis' || webkitLineClamp !== 'none');
      });
    }

    function isOnInactiveScreen(node: Text): boolean {
      return getAncestors(node).some(
        (element) => element.ariaHidden === 'true' && element.offsetWidth === window.innerWidth,
      );
    }

    function isClipped(node: Text): boolean {
      // The space at the end of a line may hang past the edge.
      const boxes = [...node.data.matchAll(/\S+/g)].flatMap((match) =>
        getLineBoxes(node, match.index, match.index + match[0].length),
      );
      for (const ancestor of getAncestors(node)) {
        const { overflowX } = getComputedStyle(ancestor);
        if (/auto|scroll/.test(overflowX)) return false;
        const isCard = getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)';
        if (overflowX === 'visible' && !isCard) continue;
        const { left, right, top, bottom } = ancestor.getBoundingClientRect();
        const overhangs = boxes.flatMap((box) => [
          left - box.left,
          box.right - right,
          ...(isScrollable(ancestor) ? [] : [top - box.top, box.bottom - bottom]),
        ]);
        if (Math.max(...overhangs) > TOLERANCE_POINTS) return true;
        if (isScrollable(ancestor)) return false;
      }
      return false;
    }

    function findBrokenWords(node: Text): string[] {
      return [...node.data.matchAll(WORD_PATTERN)]
        .filter((match) => {
          const boxes = getLineBoxes(node, match.index, match.index + match[0].length);
          return new Set(boxes.map((box) => Math.round(box.top))).size > 1;
        })
        .map((match) => match[0]);
    }

    function doBoxesOverlap(first: DOMRect, second: DOMRect): boolean {
      const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      // A line box is taller than its letters.
      return width > TOLERANCE_POINTS && height > Math.min(first.height, second.height) / 3;
    }

    const nodes = [...document.querySelectorAll('body :not(script, style, noscript, textarea)')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .flatMap((element) => [...element.childNodes])
      .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
      .filter((node) => !isTruncated(node) && !isOnInactiveScreen(node));

    const texts = nodes.map((node) => ({
      content: node.data,
      boxes: getLineBoxes(node),
      scrollView: getAncestors(node).find(isScrollable),
    }));
    const overlaps = texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        // A header, a sheet or a toast is meant to cover what scrolls beneath it.
        .filter((other) => text.scrollView && other.scrollView === text.scrollView)
        .filter((other) =>
          text.boxes.some((box) => other.boxes.some((otherBox) => doBoxesOverlap(box, otherBox))),
        )
        .map((other) => `overlap: "${text.content}" and "${other.content}"`),
    );
    return [
      ...nodes.filter(isClipped).map((node) => `clipped: "${node.data}"`),
      ...nodes.flatMap(findBrokenWords).map((word) => `broken word: "${word}"`),
      ...overlaps,
    ];
  });
}
