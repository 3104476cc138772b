/* Switch animates the `start` style property, which Reanimated does not apply in a browser. */
[role='switch'][aria-checked='true'] .switch__thumb {
  inset-inline-start: 18px !important;
}

/* Button passes --color-default-hover to a colour parser that rejects an unresolved color-mix(). */
body * {
  --color-default-hover: var(--default);
}

/* A phone draws no focus outline or resize handle; TextField draws its own border. */
input,
textarea {
  outline: none;
  resize: none;
}

/* React Native's default, without which a browser squeezes icons and charts. */
svg {
  flex-shrink: 0;
}

.system-prompt {
  width: 280px;
  margin: auto;
  padding: 20px 20px 12px;
  border-radius: 28px;
  background: var(--color-surface);
  color: var(--color-foreground);
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

.system-prompt::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-prompt h2 {
  font-size: 17px;
  font-weight: 600;
}

.system-prompt p {
  margin: 4px 0 12px;
}

.system-prompt button {
  width: 100%;
  min-height: 44px;
  color: var(--color-accent);
  font-weight: 600;
}

/* A browser scrolls a hidden overflow to a focused field, which displaces a sheet that is opening. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* A phone's multiline input grows with its text. */
textarea[aria-label='Message'] {
  field-sizing: content;
}

/* A phone flattens the two views around a toast, so they take no touches. */
.pointer-events-box-none {
  pointer-events: none;
}

.pointer-events-box-none > * > * {
  pointer-events: auto;
}

/*
 * In a browser, ScopedTheme applies only the first definition of a theme, which is HeroUI's. These
 * repeat the tokens of global.css that ThemePicker draws with.
 */
div.light {
  --background: #f3f5f2;
  --surface: #ffffff;
  --foreground: #131715;
  --accent: #0a7550;
}

div.dark {
  --background: #070908;
  --surface: #161a18;
  --foreground: #f6f9f7;
  --accent: #43d69b;
}
