import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '~/lib/double-tap';

function coverTappedSpot({ target, detail, clientX, clientY }: MouseEvent): void {
  const isKeyPress = detail === 0;
  // Text is left alone, since a double click selects a word.
  if (
    isKeyPress ||
    !(target as Element).closest(
      'button, a, [aria-checked], [role="tab"], [aria-modal] [tabindex="-1"]',
    )
  )
    return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 10_000,
    left: `${clientX - DOUBLE_TAP_REACH}px`,
    top: `${clientY - DOUBLE_TAP_REACH}px`,
    width: `${2 * DOUBLE_TAP_REACH}px`,
    height: `${2 * DOUBLE_TAP_REACH}px`,
  });
  // The focus stays where the first tap put it.
  cover.onmousedown = event => event.preventDefault();
  document.body.append(cover);
  cover.animate(null, DOUBLE_TAP_MS).onfinish = () => cover.remove();
}

/** A browser's tabs, links and sheets share no touch handler, so the spot is covered for a moment. */
export function useTapGuard(): ViewProps {
  useEffect(() => {
    window.addEventListener('click', coverTappedSpot, true);
    return () => window.removeEventListener('click', coverTappedSpot, true);
  }, []);
  return {};
}
