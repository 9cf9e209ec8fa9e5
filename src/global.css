@import "tailwindcss";
@import "uniwind";
/* ScopedTheme applies the first block of each theme, so the palettes precede HeroUI's defaults. */
@import "./theme/palettes.css";
@import "heroui-native/styles";
@import "./theme/heroui-variables.css";

@source "../node_modules/heroui-native/lib";

@theme {
  --font-normal: "InstrumentSans_400Regular";
  --font-medium: "InstrumentSans_500Medium";
  --font-semibold: "InstrumentSans_600SemiBold";
  --font-bold: "InstrumentSans_700Bold";
  --color-image-tile: #f1f1f3;
  --color-scan-frame: #55d493;
}

@theme inline {
  --color-deal-unread: var(--palette-deal-unread);
  --color-deal-read: var(--palette-deal-read);
  --color-deal-saved: var(--palette-deal-saved);
}
