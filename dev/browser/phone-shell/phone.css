html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #0a0e14;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  user-select: none;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
canvas:focus {
  outline: none;
}

/* A native text field has no intrinsic width. */
input {
  min-width: 0;
  text-overflow: ellipsis;
}

/* A native multiline field grows with its text or placeholder. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-area-padding, 0) !important;
}

/* The iOS switch. Its children in react-native-web are the track, the thumb and the input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  left: 0;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
  box-shadow: 0 2px 4px rgb(0 0 0 / 25%) !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 20px;
}
