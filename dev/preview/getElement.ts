export function getElement<ElementType extends HTMLElement = HTMLElement>(
  selector: string,
): ElementType {
  const element = document.querySelector<ElementType>(selector);
  if (element === null) {
    throw new Error(`No element matches the selector ${selector}`);
  }
  return element;
}
