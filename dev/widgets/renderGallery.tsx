import { readFileSync, writeFileSync } from "node:fs";
import { registerHooks } from "node:module";
import { pathToFileURL } from "node:url";
import { renderToStaticMarkup } from "react-dom/server";
import type { WidgetContent } from "@/widgets/content";
import { buildDialStrokes } from "@/widgets/dial";
import { AndroidView } from "./AndroidView";
import { createIosRenderer } from "./iosRuntime";
import { IosView } from "./IosView";

// Usage: tsx renderGallery.tsx OUTPUT.html < CONTENT_BY_STATE.json
// Draws both platforms' widget trees, with one section for each state.
const SIZES = [
  { name: "small", widgetFamily: "systemSmall", size: { width: 158, height: 158 } },
  { name: "medium", widgetFamily: "systemMedium", size: { width: 338, height: 158 } },
];

const getFontUrl = (specifier: string) => pathToFileURL(require.resolve(specifier)).href;

const STYLE_SHEET = `
  @font-face { font-family: Inter; font-weight: 100 900; src: url(${getFontUrl("@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2")}) }
  @font-face { font-family: Symbols; src: url(${getFontUrl("@expo-google-fonts/material-symbols/500Medium_Filled/MaterialSymbols_500Medium_Filled.ttf")}) }
  * { box-sizing: border-box; margin: 0 }
  section { display: grid; grid-template-columns: auto auto; gap: 16px; width: max-content; padding: 16px }
  figure { border-radius: 22px; overflow: hidden }
  p { font-family: Inter; line-height: 1.2; letter-spacing: -0.018em; display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden }
  .overlap { display: grid; place-items: center }
  .overlap > * { grid-area: 1 / 1 }`;

async function renderGallery(contentByState: Record<string, WidgetContent>): Promise<string> {
  // Node cannot load react-native, so it gets the browser preview's implementation.
  registerHooks({
    resolve: (specifier, context, resolveNext) =>
      resolveNext(specifier === "react-native" ? "react-native-web" : specifier, context),
  });
  const { renderAndroidWidget } = await import("@/widgets/android/renderAndroidWidget");
  const renderIosWidget = createIosRenderer();

  const sections = Object.entries(contentByState).map(([state, content]) => {
    const iosProps =
      state === "no-data" ? undefined : { content, dialStrokes: buildDialStrokes(content) };
    return (
      <section key={state} id={state}>
        {SIZES.map(({ name, widgetFamily, size }) => (
          <figure key={name} id={`${state}-ios-${name}`} style={size}>
            <IosView node={renderIosWidget(widgetFamily, iosProps)} />
          </figure>
        ))}
        {SIZES.map(({ name, size }) => (
          <figure key={name} id={`${state}-android-${name}`} style={size}>
            <AndroidView element={renderAndroidWidget(content, size, "lakeday:///")} />
          </figure>
        ))}
      </section>
    );
  });
  return `<!doctype html><meta charset="utf-8"><style>${STYLE_SHEET}</style>${renderToStaticMarkup(sections)}`;
}

const [outputPath = "widgets.html"] = process.argv.slice(2);
void renderGallery(JSON.parse(readFileSync(0, "utf8")) as Record<string, WidgetContent>).then(
  (html) => writeFileSync(outputPath, html),
);
