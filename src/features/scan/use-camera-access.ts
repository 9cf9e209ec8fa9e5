import { useEffect, useState } from "react";

import { useOnForeground } from "@/lib/use-foreground";
import { useAppDependencies } from "@/store/app-context";

type CameraAccess = "asking" | "granted" | "denied";

/** Asks once, and checks again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { scanner } = useAppDependencies();
  const [access, setAccess] = useState<CameraAccess>(() =>
    scanner.hasPermission() ? "granted" : "asking",
  );

  useEffect(() => {
    if (access !== "asking") return;
    void scanner
      .requestPermission()
      .then((isGranted) => setAccess(isGranted ? "granted" : "denied"));
  }, [access, scanner]);

  useOnForeground(() => {
    if (scanner.hasPermission()) setAccess("granted");
  });

  return access;
}
