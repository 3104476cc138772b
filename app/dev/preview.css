/* Switch animates the `start` style property, which Reanimated does not apply in a browser. */
[role='switch'][aria-checked='true'] .switch__thumb {
  inset-inline-start: 18px;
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
