import { AppText } from "@/components/app-text";
import { Icon, type GlyphName } from "@/components/icon";
import { TextButton } from "@/components/text-button";
import type { SystemActions } from "@/models/dependencies";
import { useThemeColor } from "heroui-native/hooks";
import { action, observable } from "mobx";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";

interface SystemRequest {
  icon: GlyphName;
  title: string;
  content: string;
}

const currentRequest = observable.box<SystemRequest | null>(null);
const setRequest = action(async (request: SystemRequest | null) => currentRequest.set(request));

/** Shows what the phone's own sheet or app would receive, and never leaves the page. */
export const browserSystemActions: SystemActions = {
  shareText: (message) => setRequest({ icon: "share-outline", title: "Share", content: message }),
  openBrowser: (url) => setRequest({ icon: "globe-outline", title: "Browser", content: url }),
  openUrl: (url) =>
    setRequest({ icon: "open-outline", title: "Open in another app", content: url }),
  openSettings: () =>
    setRequest({
      icon: "settings-outline",
      title: "System settings",
      content: "Salewire’s permissions",
    }),
  playHaptic: () => {},
  setColorScheme: (colorScheme) =>
    document.documentElement.style.setProperty("color-scheme", colorScheme),
};

export const SystemSheet = observer(function SystemSheet(): ReactNode {
  const [backdropColor, backgroundColor, surfaceColor] = useThemeColor([
    "backdrop",
    "background",
    "surface",
  ]);
  const request = currentRequest.get();
  if (!request) return null;

  return (
    <Modal transparent onRequestClose={() => setRequest(null)}>
      <View
        style={{
          flex: 1,
          justifyContent: "flex-end",
          alignItems: "center",
          padding: 8,
          backgroundColor: backdropColor,
        }}
      >
        <View
          style={{
            width: "100%",
            maxWidth: 480,
            gap: 10,
            padding: 16,
            borderRadius: 28,
            backgroundColor,
          }}
        >
          <View style={{ flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 4 }}>
            <Icon name={request.icon} tone="default" />
            <AppText variant="heading" style={{ flex: 1 }}>
              {request.title}
            </AppText>
            <TextButton label="Done" onPress={() => setRequest(null)} />
          </View>
          <AppText
            selectable
            variant="message"
            style={{ padding: 14, borderRadius: 12, backgroundColor: surfaceColor }}
          >
            {request.content}
          </AppText>
          <AppText variant="caption" tone="muted" style={{ textAlign: "center" }}>
            On a phone, the system takes over from here.
          </AppText>
        </View>
      </View>
    </Modal>
  );
});
