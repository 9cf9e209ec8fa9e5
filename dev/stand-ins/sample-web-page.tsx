import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { getDisplayHost } from "@/domain/url/http-url";
import type { WebPageProps } from "@/models/dependencies";
import { useThemeColor } from "heroui-native/hooks";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Image, ScrollView, View } from "react-native";

import { createSampleDeal } from "../sample-feeds/sample-deals";
import { hasScenario, SAMPLE_ORIGIN } from "../scenario";

const LOAD_DURATION_MS = 900;

/** Renders the sample deal that `url` names as a publisher's page, without a request. */
export function SampleWebPage({ url, onProgress, onError }: WebPageProps): ReactNode {
  const [surfaceColor, tileColor] = useThemeColor(["surface", "surface-secondary"]);
  const deal = createSampleDeal(Number(/\d{6,}/.exec(url)?.[0] ?? 0));

  const reportProgress = useEffectEvent((progress: number) =>
    progress === 1 && hasScenario("page", "failing") ? onError() : onProgress(progress),
  );
  useEffect(() => {
    const steps = hasScenario("page", "stalled") ? [0.3] : [0.3, 1];
    const timers = steps.map((progress) =>
      setTimeout(() => reportProgress(progress), progress * LOAD_DURATION_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <ScrollView
      style={{ backgroundColor: surfaceColor }}
      contentContainerStyle={{ gap: 14, padding: 16 }}
    >
      <View style={{ flexDirection: "row", alignItems: "center", gap: 12 }}>
        <Icon name="menu" size={24} tone="default" />
        <AppText variant="heading" style={{ flex: 1 }}>
          {getDisplayHost(url)}
        </AppText>
        <Icon name="person-circle-outline" size={24} tone="default" />
      </View>
      {deal.emoji && (
        <Image
          alt=""
          source={{ uri: `${SAMPLE_ORIGIN}/images/${deal.emoji}.svg` }}
          resizeMode="contain"
          style={{ height: 240, backgroundColor: tileColor }}
        />
      )}
      <AppText variant="pageTitle">{deal.name}</AppText>
      <AppText variant="title" tone="success">
        {deal.price ?? "On sale"} at {deal.merchant}
      </AppText>
      <AppText>{deal.features.join(". ")}.</AppText>
      <AppText variant="message" tone="muted">
        This is a sample page. On a phone, the publisher’s own page loads here.
      </AppText>
    </ScrollView>
  );
}
