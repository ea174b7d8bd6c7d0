function swallow(event: Event): void {
  if (!(event.target instanceof Element) || !event.target.closest('button')) return;
  event.preventDefault();
  event.stopPropagation();
}

/**
 * The second half of a double click, or a held Enter, would land on whichever button has moved
 * under it: the next row's, or a dialog's.
 */
export function ignoreRepeatedPresses(): void {
  addEventListener('click', event => event.detail > 1 && swallow(event), true);
  addEventListener(
    'keydown',
    event => event.repeat && event.key === 'Enter' && swallow(event),
    true,
  );
}
