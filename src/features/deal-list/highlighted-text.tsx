import type { ReactNode } from "react";
import { Text } from "react-native";

import { highlightTerms } from "@/domain/search/search-query";

interface HighlightedTextProps {
  text: string;
  terms: string[] | undefined;
}

/** Must be rendered inside a Text. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  if (!terms) return text;
  return highlightTerms(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} className="rounded-xs bg-deal-unread/25 font-bold text-foreground">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
