import interUrl from "@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2";

/** Inter is close to the system fonts of both phones. */
export function loadPreviewFont(): void {
  document.fonts.add(new FontFace("Inter", `url("${interUrl}")`, { weight: "100 900" }));
}
