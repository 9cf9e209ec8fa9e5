import { observer } from "mobx-react-lite";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { AppText } from "@/components/app-text";
import { ScreenFrame } from "@/components/screen-frame";
import { StackHeader } from "@/components/screen-headers";
import { useBottomPadding } from "@/components/use-layout";
import type { Source } from "@/models/source";
import { useAppStores } from "@/store/app-context";

import { SourceRow } from "./source-row";
import { TOGGLE_COLUMNS, useSourceActions } from "./use-source-actions";

export const SourcesScreen = observer(function SourcesScreen(): ReactNode {
  const sources = useAppStores().sources.all;
  const { moveSource } = useSourceActions();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const lastIndex = sources.length - 1;

  const renderItem = useCallback<SortableGridRenderItem<Source>>(
    ({ item, index }) => (
      <SourceRow
        source={item}
        index={index}
        isLast={index === lastIndex}
        isDragged={item.id === draggedId}
      />
    ),
    [lastIndex, draggedId],
  );

  return (
    <ScreenFrame>
      <StackHeader title="Sources" />
      <View className="flex-row py-2 pl-5 pr-3">
        <AppText variant="caption" tone="muted" className="flex-1">
          Drag to reorder
        </AppText>
        {TOGGLE_COLUMNS.map(({ label }) => (
          <AppText
            key={label}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.15}
            className="w-15 text-center"
          >
            {label}
          </AppText>
        ))}
      </View>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom }}
      >
        <Sortable.Grid
          customHandle
          columns={1}
          data={sources}
          renderItem={renderItem}
          scrollableRef={scrollViewRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={({ key }) => setDraggedId(key)}
          onDragEnd={({ key, toIndex }) => {
            setDraggedId(null);
            moveSource(key, toIndex);
          }}
        />
      </Animated.ScrollView>
    </ScreenFrame>
  );
});
