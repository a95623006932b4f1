interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: FontScalingProps | null;
}

/** Tamagui's Text, React Native's Text, and TextInput. */
const TEXT_SELECTOR = '.is_Text, [dir="auto"], input, textarea';

/** The DOM drops these props, so they are read from the components that rendered `element`. */
function readFontScalingProps(element: HTMLElement): FontScalingProps {
  const hostFiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1] as Fiber | undefined;
  const props: FontScalingProps = {};
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return props;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
    readFontScalingProps(element);
  if (!allowFontScaling) return;

  const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
  if (lineHeight !== 'normal')
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
}

/** Scales each text element as it mounts, as the phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))) {
      if (!scaledElements.has(element)) scaleText(element, fontScale);
      scaledElements.add(element);
    }
  }).observe(document, { childList: true, subtree: true });
}
