import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { TONE_CLASS_NAMES, type ColorTone } from "./tone";

const VARIANT_CLASS_NAMES = {
  display: "text-[28px] leading-[34px] font-bold tracking-[-0.5px]",
  pageTitle: "text-[24px] leading-[30px] font-bold tracking-[-0.5px]",
  title: "text-[18px] leading-[24px] font-semibold",
  heading: "text-[17px] leading-[22px] font-semibold",
  price: "text-[17px] leading-[22px] font-bold",
  body: "text-[15px] leading-[21px] font-normal",
  button: "text-[14px] leading-[19px] font-semibold",
  label: "text-[14px] leading-[19px] font-medium",
  message: "text-[14px] leading-[20px] font-normal",
  chip: "text-[13px] leading-[18px] font-medium",
  caption: "text-[12px] leading-[16px] font-normal",
  badge: "text-[11px] leading-[14px] font-semibold",
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  tone?: ColorTone;
}

export function AppText({
  variant = "body",
  tone = "default",
  className,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      className={cn(VARIANT_CLASS_NAMES[variant], TONE_CLASS_NAMES[tone], className)}
      {...props}
    />
  );
}
