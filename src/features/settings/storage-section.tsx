import { useIsFocused } from "expo-router";
import { observer } from "mobx-react-lite";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { reportFailure, showToast } from "@/components/toast-host";
import { formatByteCount, formatQuantity } from "@/lib/format-number";
import { useAppStores } from "@/store/app-context";

import { ClearCacheDialog } from "./clear-cache-dialog";

/** Debounces changes of dealCount, because each measurement reads the whole cache directory. */
const MEASURE_DELAY_MS = 200;

export const StorageSection = observer(function StorageSection(): ReactNode {
  const { cache } = useAppStores();
  const [sizeText, setSizeText] = useState("…");
  const [step, setStep] = useState<"idle" | "confirming" | "clearing">("idle");
  const { dealCount } = cache;
  const isClearing = step === "clearing";
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || isClearing) return;
    const timer = setTimeout(async () => {
      setSizeText(await cache.measureSizeBytes().then(formatByteCount, () => "Unknown"));
    }, MEASURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cache, dealCount, isFocused, isClearing]);

  async function clearCache(): Promise<void> {
    setStep("clearing");
    await cache.clearCache().finally(() => setStep("idle"));
    showToast("Cache cleared");
  }

  return (
    <View>
      <PreferenceGroup label="Storage">
        <PreferenceRow
          icon="server-outline"
          title="Cache size"
          description={
            dealCount > 0
              ? `${formatQuantity(dealCount, "deal")} with previews and pictures`
              : "No cached deals"
          }
          trailing={<AppText tone="muted">{sizeText}</AppText>}
        />
        <PreferenceRow
          icon={isClearing ? "spinner" : "trash-outline"}
          title="Clear cache"
          titleTone="danger"
          description="Keeps your saved deals and settings"
          trailing={null}
          onPress={isClearing ? undefined : () => setStep("confirming")}
        />
      </PreferenceGroup>
      <ClearCacheDialog
        isOpen={step === "confirming"}
        onCancel={() => setStep("idle")}
        onConfirm={() => reportFailure(clearCache(), "Couldn’t clear everything. Try again.")}
      />
    </View>
  );
});
