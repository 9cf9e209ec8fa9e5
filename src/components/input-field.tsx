import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useThemeColor } from "heroui-native/hooks";
import { cn } from "heroui-native/utils";
import {
  useState,
  type ComponentPropsWithRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from "react";
import { Pressable, TextInput, View, type TextInputProps } from "react-native";
import { withUniwind } from "uniwind";

import { useAnnouncement } from "@/lib/use-announcement";

import { AppText } from "./app-text";
import { Icon, type GlyphName } from "./icon";

const SheetTextInput = withUniwind(BottomSheetTextInput) as ComponentType<
  ComponentPropsWithRef<typeof TextInput>
>;

interface InputFieldProps extends Pick<
  TextInputProps,
  "onSubmitEditing" | "returnKeyType" | "inputMode" | "autoFocus"
> {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  icon?: GlyphName;
  /** Displayed inside the field, so that nothing below it shifts. */
  hint?: string;
  /** Makes the enclosing sheet rise above the keyboard. */
  isInSheet?: boolean;
  isInvalid?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  className?: string;
}

/** A single-line field with a clear button. */
export function InputField({
  accessibilityLabel,
  icon,
  hint,
  isInSheet = false,
  isInvalid = false,
  onFocusChange,
  className,
  ...inputProps
}: InputFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [mutedColor, accentColor] = useThemeColor(["muted", "accent"]);
  useAnnouncement(hint);
  const Input = isInSheet ? SheetTextInput : TextInput;

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      className={cn(
        "min-h-10 flex-row items-center gap-2 rounded-xl border border-border bg-surface pl-3",
        isFocused && "border-accent",
        isInvalid && "border-danger",
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} />}
      <Input
        aria-label={accessibilityLabel ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={mutedColor}
        cursorColor={accentColor}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        className="-my-[3px] min-h-11 min-w-0 flex-1 p-0 font-normal text-[15px] text-foreground"
        {...inputProps}
      />
      {hint && (
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {hint}
        </AppText>
      )}
      {inputProps.value !== "" && (
        <Pressable
          role="button"
          aria-label="Clear text"
          hitSlop={4}
          onPress={() => inputProps.onChangeText("")}
          className="-ml-2 size-9 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={18} />
        </Pressable>
      )}
    </View>
  );
}
