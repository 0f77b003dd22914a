import type { RefObject } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

const SMALL_SCREEN = '(max-width: 480px), (max-height: 480px)';

/** Beside the page on a desktop. On a phone it is modal and fills what the keyboard leaves. */
export function useDialog(): RefObject<HTMLDialogElement> {
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!dialog) return;
    const smallScreen = matchMedia(SMALL_SCREEN);
    const listeners = new AbortController();

    const show = (): void => {
      dialog.close();
      if (smallScreen.matches) dialog.showModal();
      else dialog.show();
      // On a touch screen, the keyboard would cover the reply that the visitor came to read.
      if (matchMedia('(pointer: fine)').matches) dialog.querySelector('textarea')?.focus();
    };
    const fit = (): void => {
      // A pinch also shrinks the visual viewport, and must leave the layout alone.
      if (!visualViewport || visualViewport.scale > 1.01) return;
      dialog.style.setProperty('--viewport-height', `${visualViewport.height}px`);
      dialog.style.setProperty('--viewport-top', `${visualViewport.offsetTop}px`);
    };

    smallScreen.addEventListener('change', show, listeners);
    visualViewport?.addEventListener('resize', fit, listeners);
    visualViewport?.addEventListener('scroll', fit, listeners);
    fit();
    show();
    return () => listeners.abort();
  }, []);

  return ref;
}
