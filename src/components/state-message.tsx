import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ActionButton, type ActionButtonProps, type ButtonAction } from "./action-button";
import { AppText } from "./app-text";
import { Icon, type GlyphName } from "./icon";
import { LoadingSpinner } from "./loading-spinner";
import { TextButton } from "./text-button";

export interface StateMessageProps {
  icon: GlyphName | "spinner";
  title: string;
  description?: string;
  action?: ActionButtonProps;
  secondaryAction?: ButtonAction;
}

function MessageContent({
  icon,
  title,
  description,
  action,
  secondaryAction,
}: StateMessageProps): ReactNode {
  return (
    <View aria-live="polite" className="w-full max-w-88 items-center self-center px-5 py-6">
      <View className="mb-4 size-18 items-center justify-center rounded-[20px] bg-surface-secondary">
        {icon === "spinner" ? <LoadingSpinner size="lg" /> : <Icon name={icon} size={32} />}
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {description && (
        <AppText variant="message" tone="muted" className="mt-2 text-center">
          {description}
        </AppText>
      )}
      {action && <ActionButton {...action} className="mt-5" />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

/** An empty, loading or error state that fills the available space. */
export function StateMessage(props: StateMessageProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
      <MessageContent {...props} />
    </ScrollView>
  );
}

/** A StateMessage on a card, among other content. */
export function StateCard(props: StateMessageProps): ReactNode {
  return (
    <View className="rounded-xl bg-surface">
      <MessageContent {...props} />
    </View>
  );
}
