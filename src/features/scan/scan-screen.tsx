import { observer } from "mobx-react-lite";
import { useRef, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View, type TextInput } from "react-native";

import { BottomFade } from "@/components/bottom-fade";
import { InputField } from "@/components/input-field";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { ScreenFrame } from "@/components/screen-frame";
import { TabHeader } from "@/components/screen-headers";
import type { ScannedCode } from "@/models/scanner";
import { useAppDependencies, useAppStores } from "@/store/app-context";

import { CameraPanel } from "./camera-panel";
import { InputNotice } from "./input-notice";
import { LookupResults } from "./lookup-results";

/** The header, field and tab bar, plus one product card. */
const MIN_HEIGHT_BESIDE_CAMERA = 400;

export const ScanScreen = observer(function ScanScreen(): ReactNode {
  const { scan } = useAppStores();
  const { systemActions } = useAppDependencies();
  const { height } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const { input } = scan;

  function submitCode(code: ScannedCode): void {
    systemActions.playHaptic();
    void scan.submitCode(code);
  }

  function startTypingName(): void {
    scan.setText("");
    inputRef.current?.focus();
  }

  /** In a short window, resultTop would otherwise be outside the viewport. */
  function revealResult(resultTop: number): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(resultTop + MIN_HEIGHT_BESIDE_CAMERA - height, 0),
    });
  }

  return (
    <ScreenFrame>
      <TabHeader title="Scan" />
      <InputField
        ref={inputRef}
        icon="search"
        placeholder="Type a product name or code"
        returnKeyType="search"
        value={scan.text}
        onChangeText={scan.setText}
        onSubmitEditing={() => void scan.submitText()}
        className="mx-3 mb-2"
      />
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-3 pb-6"
      >
        <CameraPanel onScan={submitCode} />
        {input ? (
          <View
            className="gap-4"
            onLayout={({ nativeEvent }) => revealResult(nativeEvent.layout.y)}
          >
            <InputNotice input={input} onTypeName={startTypingName} />
            {input.query && <LookupResults query={input.query} onTypeName={startTypingName} />}
          </View>
        ) : (
          <PreferenceGroup>
            <PreferenceRow
              icon="barcode-outline"
              title="Barcodes"
              description="Compare the shelf price with prices online"
            />
            <PreferenceRow
              icon="qr-code-outline"
              title="QR codes"
              description="See where a code leads before you open it"
            />
          </PreferenceGroup>
        )}
      </ScrollView>
      <BottomFade />
    </ScreenFrame>
  );
});
