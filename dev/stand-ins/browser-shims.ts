import { TextInput } from "react-native";

const MAX_PRESS_DISTANCE = 24;

const NATIVE_LIKE_CSS = `
  /* A covered screen keeps its layout on a phone. With display: none, FlashList would measure
     every row as 0 high and render them all. */
  [style*="display: none"]:has([data-testid="deal-list"]) {
    display: flex !important;
    visibility: hidden;
  }
  /* A phone's window cannot scroll to the toast that waits below it. */
  #root { overflow: clip; }
  input, [aria-modal] button { outline: none; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
`;

/** Makes react-native-web behave like a phone where the app's libraries depend on it. */
export function installBrowserShims(): void {
  // A text field in a sheet calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // On a phone, pressing a button leaves a text field focused.
  document.addEventListener("mousedown", (event) => {
    if ((event.target as Element).closest("button")) event.preventDefault();
  });

  // On a phone, a swipe cancels the press; a mouse drag would still end in a click.
  let pressX = 0;
  document.addEventListener("pointerdown", (event) => (pressX = event.clientX), true);
  document.addEventListener(
    "click",
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pressX) > MAX_PRESS_DISTANCE)
        event.stopPropagation();
    },
    true,
  );

  // An unlayered !important rule would lose to Tailwind's reset, which is in the "base" layer.
  const style = document.createElement("style");
  style.textContent = `@layer base { ${NATIVE_LIKE_CSS} }`;
  document.head.append(style);
}
