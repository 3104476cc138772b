// react-native-web presses on `click`, even when an ancestor has captured the touch. The browser
// omits the click after a `touchend` whose default was prevented; this does so for a double click.
let lastMouseUp: MouseEvent | undefined;

window.addEventListener('mouseup', (event) => (lastMouseUp = event), { capture: true });
window.addEventListener(
  'click',
  (event) => {
    if (event.detail > 1 && lastMouseUp?.defaultPrevented) event.stopPropagation();
  },
  { capture: true },
);

export {};
