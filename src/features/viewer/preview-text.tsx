import { cn } from "heroui-native/utils";
import { useMemo, type ReactNode } from "react";
import { Text, View } from "react-native";

import { AppText } from "@/components/app-text";
import { parsePreview } from "@/domain/preview/parse-preview";
import type { Deal } from "@/models/deal";

import { useSystemLinks } from "./use-system-links";

/** The stored preview as native text. The summary is displayed until previewHtml is loaded. */
export function PreviewText({ deal }: { deal: Deal }): ReactNode {
  const { openBrowser } = useSystemLinks();
  const blocks = useMemo(
    () => parsePreview(deal.previewHtml ?? "", deal.url),
    [deal.previewHtml, deal.url],
  );
  if (blocks.length === 0)
    return deal.summary !== "" && <AppText selectable>{deal.summary}</AppText>;

  return blocks.map(({ marker, spans }, blockIndex) => (
    <View key={blockIndex} className={cn("flex-row", marker && "-mt-1")}>
      {marker && (
        <AppText tone="muted" className="min-w-5 px-1 font-bold">
          {marker}
        </AppText>
      )}
      <AppText selectable className="flex-1">
        {spans.map(({ text, isBold, url }, spanIndex) => (
          <Text
            key={spanIndex}
            role={url ? "link" : undefined}
            onPress={url ? () => openBrowser(url) : undefined}
            className={cn(isBold && "font-semibold", url && "text-accent underline")}
          >
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  ));
}
