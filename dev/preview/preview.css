body {
  background: #d5dce2;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* Symbols set their font inline, which takes precedence. */
#root :is(div[dir], h1, input, textarea, svg text) {
  font-family: Inter, system-ui, sans-serif;
  /* Inter is slightly wider than the phones' fonts. */
  letter-spacing: -0.018em;
  text-rendering: geometricPrecision;
}

#root :is(input, textarea) {
  outline: none;
}
