/** A chat's list is drawn upside down, which would make the mouse wheel run backwards over it. */
export function turnWheelInInvertedLists(event: WheelEvent): void {
  for (const element of event.composedPath()) {
    if (!(element instanceof HTMLElement) || !element.parentElement) continue;
    const isFlipped = new DOMMatrix(getComputedStyle(element.parentElement).transform).d < 0;
    if (isFlipped && getComputedStyle(element).overflowY === 'auto') {
      element.scrollTop -= event.deltaY;
      event.preventDefault();
    }
  }
}
