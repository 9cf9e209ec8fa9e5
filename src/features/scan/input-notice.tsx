import { type ReactNode } from "react";

import type { ScanInput } from "@/domain/barcode/interpret-input";
import { getDisplayHost } from "@/domain/url/http-url";
import { searchAllSources } from "@/features/deal-list/query-navigation";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import { useAppStores } from "@/store/app-context";

import { ScanNotice } from "./scan-notice";

interface InputNoticeProps {
  input: ScanInput;
  onTypeName: () => void;
}

export function InputNotice({ input, onTypeName }: InputNoticeProps): ReactNode {
  const stores = useAppStores();
  const { openUrl } = useSystemLinks();

  switch (input.kind) {
    case "product":
      return null;
    case "invalidCode":
      return (
        <ScanNotice
          isError
          icon="barcode-outline"
          title="Couldn't read code, try again"
          description="Hold steady, or check the digits."
          action={{ label: "Search by name", variant: "secondary", onPress: onTypeName }}
        />
      );
    case "link":
      return (
        <ScanNotice
          icon="link-outline"
          title={getDisplayHost(input.url)}
          description={input.url}
          action={{
            label: "Open",
            trailingIcon: "open-outline",
            onPress: () => openUrl(input.url),
          }}
        />
      );
    case "text":
      return (
        <ScanNotice
          icon="qr-code-outline"
          title="QR code text"
          description={input.text}
          action={{
            label: "Search deals for this",
            onPress: () => searchAllSources(stores, input.text),
          }}
        />
      );
  }
}
