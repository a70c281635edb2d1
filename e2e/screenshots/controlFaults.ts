/**
 * Runs in the page. Returns the controls that are smaller than a thumb, or that no scrolling
 * moves out from under the status bar or the home indicator.
 */
export function findControlFaults(insets) {
  const MIN_TARGET_SIZE = 44;
  // The DOM does not show a segmented control's `hitSlop`.
  const MIN_SEGMENT_HEIGHT = 38;
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  function findScroller(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowY)) return parent;
    }
    return document.documentElement;
  }

  /** How far the scroller can move up and down. A chat's list is drawn upside down. */
  function measureScrollRange(scroller) {
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const range = [scrollTop, scrollHeight - clientHeight - scrollTop];
    const isInverted = new DOMMatrix(getComputedStyle(scroller).transform).d < 0;
    return isInverted ? range.reverse() : range;
  }

  return Array.from(document.querySelectorAll(CONTROLS)).flatMap((control) => {
    const { top, bottom, width, height } = control.getBoundingClientRect();
    if (!control.checkVisibility({ opacityProperty: true }) || width === 0) return [];
    if (control.closest('[aria-hidden=true]')) return [];
    const [scrollAbove, scrollBelow] = measureScrollRange(findScroller(control));
    const minHeight = control.role === 'tab' ? MIN_SEGMENT_HEIGHT : MIN_TARGET_SIZE;
    const faults = [
      (Math.ceil(width) < MIN_TARGET_SIZE || Math.ceil(height) < minHeight) && 'too small',
      Math.ceil(top + scrollAbove) < insets.top && 'under the status bar',
      Math.floor(bottom - scrollBelow) > innerHeight - insets.bottom && 'under the home bar',
    ];
    const name = control.ariaLabel ?? control.textContent.slice(0, 40);
    return faults.filter(Boolean).map((fault) => `${name}: ${fault}`);
  });
}
