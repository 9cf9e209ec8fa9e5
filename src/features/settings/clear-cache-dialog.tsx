import { Dialog } from "heroui-native/dialog";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { useModalPresence } from "@/components/modal-presence";

interface ClearCacheDialogProps {
  isOpen: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export function ClearCacheDialog({
  isOpen,
  onCancel,
  onConfirm,
}: ClearCacheDialogProps): ReactNode {
  useModalPresence(isOpen);
  return (
    <Dialog isOpen={isOpen} onOpenChange={onCancel}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content isSwipeable={false} className="w-full max-w-100 gap-2 self-center">
          <Dialog.Title className="font-semibold">Clear the cache?</Dialog.Title>
          <Dialog.Description className="text-sm">
            This removes unsaved deals with their previews and pictures. Saved deals, what you’ve
            read and your settings stay.
          </Dialog.Description>
          <View className="mt-3 flex-row gap-2">
            <ActionButton
              variant="secondary"
              label="Cancel"
              onPress={onCancel}
              className="flex-1"
            />
            <ActionButton variant="danger" label="Clear" onPress={onConfirm} className="flex-1" />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
