import { router } from "expo-router";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { BottomFade } from "@/components/bottom-fade";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { ScreenFrame } from "@/components/screen-frame";
import { TabHeader } from "@/components/screen-headers";
import { reportFailure } from "@/components/toast-host";
import { ToggleSwitch } from "@/components/toggle-switch";
import type { Settings } from "@/models/settings";
import { useAppStores } from "@/store/app-context";

import { StorageSection } from "./storage-section";
import { ThemePicker } from "./theme-picker";

/** The Settings tab. */
export const PreferencesScreen = observer(function PreferencesScreen(): ReactNode {
  const { settings, sources } = useAppStores();
  const { inFeatured, inSearch } = sources.enabledIds;

  function changeSettings(changes: Partial<Settings>): void {
    reportFailure(settings.changeSettings(changes), "Couldn’t remember that for next time.");
  }

  return (
    <ScreenFrame>
      <TabHeader title="Settings" />
      <ScrollView contentContainerClassName="gap-5 px-3 pb-6 pt-2">
        <ThemePicker value={settings.theme} onChange={(theme) => changeSettings({ theme })} />
        <PreferenceGroup label="Deals">
          <PreferenceRow
            icon="list-outline"
            title="Sources"
            description={`${inFeatured.length} in Featured, ${inSearch.length} in Search`}
            onPress={() => router.navigate("/sources")}
          />
          <PreferenceRow
            icon="wifi-outline"
            title="Prefetch on Wi-Fi only"
            description="Search deals wait for Wi-Fi to download"
            trailing={
              <ToggleSwitch
                label="Prefetch on Wi-Fi only"
                isOn={settings.wifiOnlyPrefetch}
                onChange={(wifiOnlyPrefetch) => changeSettings({ wifiOnlyPrefetch })}
              />
            }
          />
        </PreferenceGroup>
        <StorageSection />
        <PreferenceGroup label="About">
          <PreferenceRow
            icon="information-circle-outline"
            title="About Salewire"
            description="Version, privacy and data credits"
            onPress={() => router.navigate("/about")}
          />
        </PreferenceGroup>
      </ScrollView>
      <BottomFade />
    </ScreenFrame>
  );
});
