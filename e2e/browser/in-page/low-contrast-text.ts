import { getContrastRatio, MIN_TEXT_CONTRAST } from '../contrast-ratio';
import { listAncestors, listVisibleTextElements } from './elements';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';
const CANVAS_COLOR = '#FFFFFF';

function hasLowContrast(element: HTMLElement): boolean {
  const backgroundColor = listAncestors(element)
    .map((ancestor) => getComputedStyle(ancestor).backgroundColor)
    .find((color) => color !== TRANSPARENT);
  const { color } = getComputedStyle(element);
  return getContrastRatio(color, backgroundColor ?? CANVAS_COLOR) < MIN_TEXT_CONTRAST;
}

export function findLowContrastText(): string[] {
  return listVisibleTextElements()
    .filter(hasLowContrast)
    .map((element) => element.innerText);
}
