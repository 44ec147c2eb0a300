/* Makes the browser resemble a device: full height, similar fonts, no focus rings or scroll bars. */
html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

body .font-mono,
body .font-mono * {
  font-family: 'JetBrains Mono Variable', monospace !important;
  font-variant-ligatures: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a device. */
textarea {
  field-sizing: content;
  resize: none !important;
}

/* Focusing an input while a sheet slides in would otherwise scroll the sheet's container. */
[role='dialog'] > div {
  overflow: clip !important;
}
