/** A browser reads out what is drawn with `role="alert"`. */
export const announce = (): void => undefined;

export function readFrom(element: HTMLElement): void {
  if (document.activeElement?.matches('input, textarea, [role=dialog] *')) return;
  element.focus({ preventScroll: true });
}

/** react-native-web's modal looks too late, once a field inside it has taken the focus. */
export function rememberFocus(): () => void {
  const opener = document.activeElement;
  return () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}

export const focusedControl = (): unknown =>
  document.activeElement === document.body ? undefined : document.activeElement;
