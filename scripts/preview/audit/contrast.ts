type Color = [red: number, green: number, blue: number, alpha: number];

const WHITE: Color = [255, 255, 255, 1];

function parseColor(text: string): Color {
  const channels = text.startsWith('rgb') ? text.match(/[\d.]+/g)?.map(Number) : [0, 0, 0, 0];
  const [red = 0, green = 0, blue = 0, alpha = 1] = channels ?? [];
  return [red, green, blue, alpha];
}

export function listAncestors(element: Element | null): Element[] {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}

/** Paints `color` of `element` over `base`, with the opacity that the element inherits. */
function blendColor(base: Color, color: string, element: Element): Color {
  const top = parseColor(color);
  const alpha = listAncestors(element).reduce(
    (product, ancestor) => product * Number(getComputedStyle(ancestor).opacity),
    top[3],
  );
  const mixChannel = (index: 0 | 1 | 2) => top[index] * alpha + base[index] * (1 - alpha);
  return [mixChannel(0), mixChannel(1), mixChannel(2), 1];
}

function getBackgroundColor(element: Element): string {
  const style = getComputedStyle(element);
  if (!(element instanceof SVGGeometryElement)) return style.backgroundColor;
  // A gradient counts as its first stop.
  const gradientId = /#([^")]+)/.exec(style.fill)?.[1];
  const stop = gradientId && document.getElementById(gradientId)?.querySelector('stop');
  return stop ? getComputedStyle(stop).stopColor : style.fill;
}

/** What is painted under the text, top first. Off screen, only its ancestors are known. */
function listLayers(element: Element, textRect: DOMRect): Element[] {
  const layers = document.elementsFromPoint(
    textRect.left + textRect.width / 2,
    textRect.top + textRect.height / 2,
  );
  return layers.includes(element) ? layers.slice(layers.indexOf(element)) : listAncestors(element);
}

function getLuminance([red, green, blue]: Color): number {
  const linearize = (channel: number) =>
    channel <= 10.31 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

/** The WCAG contrast ratio of `textColor` against what is painted under `element`. */
export function getContrastRatio(element: Element, textColor: string, textRect: DOMRect): number {
  const background = listLayers(element, textRect).reduceRight(
    (base, layer) => blendColor(base, getBackgroundColor(layer), layer),
    WHITE,
  );
  const luminances = [background, blendColor(background, textColor, element)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
