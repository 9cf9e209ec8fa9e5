import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import noop from "lodash/noop";
import { Appearance, Share } from "react-native";

import type { SystemActions } from "@/models/dependencies";

export const deviceSystemActions: SystemActions = {
  async shareText(message) {
    // Android drops the url field and iOS sends both fields, so the link is part of message.
    await Share.share({ message });
  },
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  // It rejects on a device without haptics.
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(noop),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
