import { wcagContrast } from "culori";

import { THEME_NAMES } from "@/models/settings";
import { readPalette, readThemeVariables } from "@test/theme-palettes";

describe.each(THEME_NAMES)("%s", (theme) => {
  const palette = readPalette(theme);

  function getLowestContrast(token: string) {
    const backgrounds = ["background", "surface", "surface-secondary"];
    return Math.min(
      ...backgrounds.map((background) => wcagContrast(palette[token], palette[background])),
    );
  }

  it.each(["deal-unread", "deal-read", "deal-saved"])("gives %s a contrast of 3:1", (token) => {
    expect(getLowestContrast(token)).toBeGreaterThanOrEqual(3);
  });

  it.each(["foreground", "muted", "accent", "success", "danger"])(
    "gives %s a contrast of 4.5:1",
    (token) => {
      expect(getLowestContrast(token)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("derives the same HeroUI variables as the light theme", () => {
    const variables = readThemeVariables("heroui-variables.css", theme);
    expect(variables).toHaveProperty("background");
    expect(variables).toEqual(readThemeVariables("heroui-variables.css", "light"));
  });
});
