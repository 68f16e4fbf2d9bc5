import { getContrastRatio, listAncestors } from './contrast';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_TARGET_SIZE = 44;

const NATIVE_CONTROLS = 'a[href], button, input, select, textarea';
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'switch',
  'checkbox',
  'radio',
  'menuitem',
  'slider',
];
const CONTROLS = [
  NATIVE_CONTROLS,
  '[tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
];
/** The size of a block or cell follows from the timetable, not from the design. */
const GRID_PARTS = '[data-testid^="grid-"]';
const DISABLED = '[aria-disabled=true], :disabled';

function isVisible(element: Element): boolean {
  const { width, height } = element.getBoundingClientRect();
  const isPainted = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  return width > 1 && height > 1 && isPainted;
}

function getName(element: Element): string {
  const labelId = element.getAttribute('aria-labelledby');
  const label = labelId ? document.getElementById(labelId) : element;
  return (element.getAttribute('aria-label') ?? label?.textContent ?? '').trim();
}

function describeElement(element: Element): string {
  const { left, top } = element.getBoundingClientRect();
  return `"${getName(element).slice(0, 50)}" at ${Math.round(left)},${Math.round(top)}`;
}

function listControlProblems(control: Element): string[] {
  const problems: string[] = [];
  if (!control.matches(`${NATIVE_CONTROLS}, [role]`)) problems.push('no role');
  if (!getName(control)) problems.push('no name');
  // A switch inside a labelled row is pressed through the row.
  const target = control.parentElement?.closest('[role=switch]') ?? control;
  const { width, height } = target.getBoundingClientRect();
  if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE && !control.closest(GRID_PARTS)) {
    problems.push(`target of ${Math.round(width)}×${Math.round(height)}`);
  }
  return problems.map((problem) => `${problem}: ${describeElement(control)}`);
}

/** Words are measured one by one, because the space that ends a line may hang outside its box. */
function listWordRects(node: Text): DOMRect[] {
  return [...node.data.matchAll(/\S+/g)].map((match) => {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return range.getBoundingClientRect();
  });
}

/** Text that ends in an ellipsis, or that scrolls sideways, is not clipped. */
function isClipped(element: Element, textRect: DOMRect): boolean {
  for (const ancestor of listAncestors(element)) {
    const { overflowX, textOverflow } = getComputedStyle(ancestor);
    if (overflowX === 'visible') continue;
    if (textOverflow === 'ellipsis' || overflowX === 'auto' || overflowX === 'scroll') return false;
    const { left, right } = ancestor.getBoundingClientRect();
    const isPartlyInside = textRect.right > left && textRect.left < right;
    if (!isPartlyInside) return false;
    if (textRect.left < left - 1 || textRect.right > right + 1) return true;
  }
  return false;
}

function listTextProblems(element: Element): string[] {
  const isField = element.matches('input:not([type=checkbox]), textarea');
  const textNodes = [...element.childNodes].filter(
    (node): node is Text => node instanceof Text && node.data.trim() !== '',
  );
  if ((!isField && textNodes.length === 0) || !isVisible(element)) return [];

  const range = document.createRange();
  range.selectNodeContents(element);
  const textRect = (isField ? element : range).getBoundingClientRect();
  const style = getComputedStyle(
    element,
    element.matches(':placeholder-shown') ? '::placeholder' : null,
  );
  const ratio = getContrastRatio(
    element,
    element instanceof SVGElement ? style.fill : style.color,
    textRect,
  );

  const problems: string[] = [];
  if (ratio < MIN_CONTRAST_RATIO && !element.closest(DISABLED)) {
    problems.push(`contrast of ${ratio.toFixed(2)}`);
  }
  if (textNodes.flatMap(listWordRects).some((rect) => isClipped(element, rect))) {
    problems.push('clipped text');
  }
  return problems.map((problem) => `${problem}: ${describeElement(element)}`);
}

/** Checks the topmost sheet or dialog if one is open, and otherwise the whole screen. */
export function auditDocument(): string[] {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const controls = [...scope.querySelectorAll(CONTROLS.join())].filter(
    (control) => isVisible(control) && !control.closest('[aria-hidden=true], [inert]'),
  );

  // elementsFromPoint skips decorations that ignore the pointer.
  const style = document.createElement('style');
  style.textContent = 'html body :not(svg *):not(#none) { pointer-events: auto !important; }';
  document.head.append(style);
  const textProblems = [...scope.querySelectorAll('*')].flatMap(listTextProblems);
  style.remove();

  return [...new Set([...controls.flatMap(listControlProblems), ...textProblems])];
}
