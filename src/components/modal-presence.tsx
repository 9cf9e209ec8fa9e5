import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";

const OpenModalCountContext = createContext(0);
const SetOpenModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface WrapperProps {
  children: ReactNode;
}

/** Counts the open sheets and dialogs. */
export function ModalPresenceProvider({ children }: WrapperProps): ReactNode {
  const [openModalCount, setOpenModalCount] = useState(0);
  return (
    <SetOpenModalCountContext value={setOpenModalCount}>
      <OpenModalCountContext value={openModalCount}>{children}</OpenModalCountContext>
    </SetOpenModalCountContext>
  );
}

/** Counts the calling component as an open modal while it is mounted and `isOpen`. */
export function useModalPresence(isOpen: boolean): void {
  const setOpenModalCount = use(SetOpenModalCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenModalCount?.((count) => count + 1);
    return () => setOpenModalCount?.((count) => count - 1);
  }, [isOpen, setOpenModalCount]);
}

/** Hides `children` from screen readers behind a modal. TalkBack ignores accessibilityViewIsModal. */
export function ModalBackground({ children }: WrapperProps): ReactNode {
  const hasOpenModal = use(OpenModalCountContext) > 0;
  // collapsable keeps one native view, so that toggling aria-hidden does not reparent the screens.
  return (
    <View aria-hidden={hasOpenModal} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
