import { readFileSync } from "node:fs";

/** Returns the custom properties that `theme` declares in a file of src/theme, by name. */
export function readThemeVariables(fileName: string, theme: string): Record<string, string> {
  const css = readFileSync(`src/theme/${fileName}`, "utf8");
  const block = css.split(`@variant ${theme} {`)[1]?.split("}")[0] ?? "";
  return Object.fromEntries(
    Array.from(block.matchAll(/--(?:palette-)?([\w-]+): (.+);/g), ([, name, value]) => [
      name,
      value,
    ]),
  );
}

export function readPalette(theme: string): Record<string, string> {
  return readThemeVariables("palettes.css", theme);
}
