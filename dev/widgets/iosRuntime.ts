import { execFileSync } from "node:child_process";
import { mkdtempDisposableSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createContext, runInContext } from "node:vm";
import type { IosNode } from "./IosView";

const WIDGET = { name: "LakeDayWidget", initialLayout: "./src/widgets/ios/lakeDayWidget.tsx" };

type Registry = { widgets: { LakeDayWidget: { layout: string; initialProps: object } } };

/** Runs one of the scripts of expo-widgets' Xcode build phase and returns its output file. */
function runBuildScript(scriptName: string): string {
  using directory = mkdtempDisposableSync(path.join(tmpdir(), "lake-day-widget-"));
  const outputPath = path.join(directory.path, "output");
  const configPath = path.join(directory.path, "config.json");
  writeFileSync(configPath, JSON.stringify({ widgets: [WIDGET] }));
  const scriptPath = `node_modules/expo-widgets/scripts/${scriptName}`;
  execFileSync(process.execPath, [scriptPath, process.cwd(), "ios", outputPath, configPath]);
  return readFileSync(outputPath, "utf8");
}

/**
 * Evaluates the layout in an isolated context that holds only the widget extension's bundle.
 * The returned function uses the embedded initial props unless it is given others.
 */
export function createIosRenderer() {
  const context = createContext();
  runInContext(runBuildScript("build-bundle.mjs"), context);
  const registry = JSON.parse(runBuildScript("build-layout-registry.mjs")) as Registry;
  const { layout, initialProps } = registry.widgets.LakeDayWidget;
  runInContext(`__expoWidgetLayout = (${layout})`, context);

  return (widgetFamily: string, props = initialProps) =>
    runInContext(
      `__expoWidgetRender(...${JSON.stringify([props, { widgetFamily }])})`,
      context,
    ) as IosNode;
}
