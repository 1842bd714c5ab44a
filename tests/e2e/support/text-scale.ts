/**
 * Runs in the browser. Scales text as a phone's text size setting does, and returns a function that
 * undoes it. react-native-web ignores the props that limit scaling, so they are read from React.
 */
export function applyTextScale(scale: number): () => void {
  function getScaleLimit(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const hasOwnText = (element: Element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const textElements = [...document.body.querySelectorAll<HTMLElement>('*')].filter(
    (element) =>
      !element.closest('svg, .maplibregl-map') &&
      (hasOwnText(element) || element.matches('input, textarea, select')),
  );
  // Every size is read before any is written, because nested text inherits it.
  const measurements = textElements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const ownStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, ownStyle };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const factor = Math.min(scale, getScaleLimit(element));
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
  return () =>
    measurements.forEach(({ element, ownStyle }) => Object.assign(element.style, ownStyle));
}
