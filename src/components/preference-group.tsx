import { ListGroup } from "heroui-native/list-group";
import { Separator } from "heroui-native/separator";
import { Children, Fragment, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "./app-text";
import { Icon, type GlyphName } from "./icon";
import { LabeledSection } from "./labeled-section";
import { LoadingSpinner } from "./loading-spinner";
import type { ColorTone } from "./tone";

const ROW_CLASS_NAME = "min-h-11 flex-row items-center gap-3 px-3.5 py-2.5";

export function RowSeparator(): ReactNode {
  return <Separator className="ml-[46px] mr-3.5" />;
}

interface PreferenceGroupProps {
  label?: string;
  children: ReactNode;
}

export function PreferenceGroup({ label, children }: PreferenceGroupProps): ReactNode {
  return (
    <LabeledSection label={label}>
      <ListGroup className="rounded-xl">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <RowSeparator />}
            {row}
          </Fragment>
        ))}
      </ListGroup>
    </LabeledSection>
  );
}

interface PreferenceRowProps {
  icon: GlyphName | "spinner";
  iconTone?: ColorTone;
  title: string;
  titleTone?: ColorTone;
  description?: string;
  descriptionTone?: ColorTone;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PreferenceRow({
  icon,
  iconTone,
  title,
  titleTone,
  description,
  descriptionTone = "muted",
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
}: PreferenceRowProps): ReactNode {
  const content = (
    <>
      <View className="w-5 items-center">
        {icon === "spinner" ? <LoadingSpinner /> : <Icon name={icon} tone={iconTone} />}
      </View>
      <ListGroup.ItemContent>
        <AppText tone={titleTone}>{title}</AppText>
        {description && (
          <AppText variant="caption" tone={descriptionTone}>
            {description}
          </AppText>
        )}
      </ListGroup.ItemContent>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface-secondary`}
    >
      {content}
    </Pressable>
  );
}
