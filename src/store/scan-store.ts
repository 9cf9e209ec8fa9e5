import isEqual from "lodash/isEqual";
import { makeAutoObservable } from "mobx";

import {
  interpretScannedCode,
  interpretTypedText,
  type ScanInput,
} from "@/domain/barcode/interpret-input";
import { getErrorReason, type FetchErrorReason } from "@/models/fetch-error";
import type { ProductLookup, ProductResult } from "@/models/product";
import type { ScannedCode } from "@/models/scanner";

import type { NetworkStore } from "./network-store";

type LookupOutcome =
  | { status: "pending" }
  | { status: "offline" }
  | { status: "failed"; reason: FetchErrorReason }
  | { status: "finished"; products: ProductResult[] };

/** The Scan tab: the latest scanned or typed input, and its product lookup. */
export class ScanStore {
  text = "";
  input: ScanInput | null = null;
  /** Applies when `input` has a query. */
  outcome: LookupOutcome = { status: "pending" };

  constructor(
    private readonly productLookup: ProductLookup,
    private readonly network: NetworkStore,
  ) {
    makeAutoObservable(this, undefined, { deep: false, autoBind: true });
  }

  setText(text: string): void {
    this.text = text;
    if (text === "") this.input = null;
  }

  async submitText(text: string = this.text): Promise<void> {
    this.text = text;
    if (text.trim() !== "") await this.lookUpInput(interpretTypedText(text));
  }

  async submitCode(code: ScannedCode): Promise<void> {
    const input = interpretScannedCode(code);
    const canRetry = this.outcome.status === "failed" || this.outcome.status === "offline";
    if (!isEqual(input, this.input) || canRetry) await this.lookUpInput(input);
  }

  async retryLookup(): Promise<void> {
    if (this.input) await this.lookUpInput(this.input);
  }

  private async lookUpInput(input: ScanInput): Promise<void> {
    const { query } = input;
    this.input = input;
    this.outcome = { status: this.network.isOffline ? "offline" : "pending" };
    if (!query || this.network.isOffline) return;

    try {
      const products = await (query.isCode
        ? this.productLookup.byCode(query.text)
        : this.productLookup.byText(query.text));
      this.finishLookup(input, { status: "finished", products });
    } catch (error) {
      this.finishLookup(input, { status: "failed", reason: getErrorReason(error) });
    }
  }

  /** Discards the outcome of an input that has been replaced. */
  private finishLookup(input: ScanInput, outcome: LookupOutcome): void {
    if (input === this.input) this.outcome = outcome;
  }
}
