import { listAncestors, listVisibleTextElements } from './elements';

const AXES = [
  { start: 'left', end: 'right', overflow: 'overflowX' },
  { start: 'top', end: 'bottom', overflow: 'overflowY' },
] as const;

/** A font's ascent and descent reach slightly beyond a tight line height. */
const TOLERANCE = 3;

function measureText(element: HTMLElement): DOMRect {
  // Text with numberOfLines ends in an ellipsis on purpose, so only its visible lines count.
  if (getComputedStyle(element).webkitLineClamp !== 'none') return element.getBoundingClientRect();
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect();
}

function isClipped(element: HTMLElement, { start, end, overflow }: (typeof AXES)[number]): boolean {
  const textBox = measureText(element);
  for (const ancestor of listAncestors(element)) {
    const style = getComputedStyle(ancestor);
    if (['auto', 'scroll'].includes(style[overflow])) return false;

    const isBoundary = style[overflow] === 'hidden' || parseFloat(style.borderLeftWidth) > 0;
    const box = ancestor.getBoundingClientRect();
    const excess = Math.max(box[start] - textBox[start], textBox[end] - box[end]);
    if (isBoundary && excess > TOLERANCE) return true;
  }
  return false;
}

/** Finds text that crosses an outline, a clipping view or the screen's edge, and cannot scroll into view. */
export function findClippedText(): string[] {
  return listVisibleTextElements()
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => element.innerText);
}
