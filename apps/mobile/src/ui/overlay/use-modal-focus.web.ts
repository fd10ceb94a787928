import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ModalProps } from 'react-native';

function focusElement(element: Element | null): void {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
}

/**
 * Makes `autoFocus` work with the focus trap of react-native-web. The trap takes an auto-focused
 * field for the modal's opener, and a modal that closes as this one opens takes the field's focus.
 */
export function useModalFocus(): Pick<ModalProps, 'onShow'> {
  const [opener] = useState(() => document.activeElement);
  const autoFocusedElementRef = useRef<Element>(null);

  useLayoutEffect(() => {
    if (document.activeElement !== opener) autoFocusedElementRef.current = document.activeElement;
  }, [opener]);

  useEffect(
    () => () => {
      if (document.activeElement === document.body) focusElement(opener);
    },
    [opener],
  );

  return { onShow: () => focusElement(autoFocusedElementRef.current) };
}
