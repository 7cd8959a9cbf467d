// Each of these runs inside the page.

/** Doubles the text, as a phone's largest setting does. Pictures and headers cap theirs there. */
export function doubleTextSize() {
  for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-doubled])')) {
    if (text.parentElement?.closest('[aria-hidden="true"]')) continue;
    const scale = text.closest('header') ? 1.3 : 2;
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    text.dataset.doubled = '';
  }
}

/** Text that is cut off or out of reach, and controls that are too small for a thumb. */
export function layoutFaults() {
  const shown = (selector: string) =>
    [
      ...(document.querySelector('[aria-modal]') ?? document).querySelectorAll<HTMLElement>(
        selector,
      ),
    ].filter((element) => element.checkVisibility());
  const scrolls = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowY === 'auto' || scrolls(element.parentElement));

  const clipped = shown('[dir="auto"]:not(input)').filter((text) => {
    const { left, right, bottom } = text.getBoundingClientRect();
    const spills =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
    return spills || left < 0 || right > innerWidth || (bottom > innerHeight && !scrolls(text));
  });
  const small = shown('[role="button"], input, textarea').filter(
    (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  return [...clipped, ...small].map((element) => element.ariaLabel ?? element.textContent);
}
