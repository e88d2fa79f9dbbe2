body {
  background: #d5dce2;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* In a browser, Gesture Handler sets touch-action: none inline, which stops scrolling over a chart. */
#root [role="slider"] {
  touch-action: pan-y !important;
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

/* A sheet's screen holds its header, marked with data-sheet, and then the container of the sheet. */
div:has(> [data-sheet]) + div > div::before {
  content: "";
  position: absolute;
  top: 7px;
  left: calc(50% - 18px);
  z-index: 1;
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: rgb(125 150 168 / 30%);
}

div:has(> div > [data-sheet="non-modal"]) {
  pointer-events: none;
}

div:has(> [data-sheet="non-modal"]) + div > div {
  pointer-events: auto;
}

/* Focusing a pin near an edge must not scroll the map's container. */
#root [data-testid="lake-map"] {
  overflow: clip;
}

/* A switch is a track, a thumb and an input. These rules override its inline styles to match iOS. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role="switch"]) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role="switch"]:not(:checked)) > div:first-child {
  background-color: rgb(125 150 168 / 35%) !important;
}

div:has(+ input[role="switch"]) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(+ input[role="switch"]:checked) {
  left: 22px !important;
}
