import { makeAutoObservable } from "mobx";

import { resolveMerchant } from "@/domain/merchant/extract-merchant";
import { isOnlineOnlyMerchant } from "@/domain/merchant/merchant-names";
import type {
  Coordinates,
  Locality,
  LocationProvider,
  PositionResult,
  StoreFinder,
  StoreResult,
} from "@/models/geo";

/** One visit to the Nearby screen. */
export class NearbyStore {
  position: PositionResult | { status: "locating" } = { status: "locating" };
  localityText = "";
  selectedIndex = 0;
  private locality: Locality | null = null;
  private isChangingOrigin = false;

  constructor(
    private readonly storeFinder: StoreFinder,
    private readonly locationProvider: LocationProvider,
    public query: string,
  ) {
    makeAutoObservable(this, undefined, { deep: false, autoBind: true });
  }

  /** The chosen locality, or else the device position. Null while neither is settled. */
  get origin(): (Coordinates & { label?: string }) | null {
    if (this.isChangingOrigin) return null;
    return this.locality ?? (this.position.status === "located" ? this.position.coordinates : null);
  }

  get isLocating(): boolean {
    return this.position.status === "locating" && !this.isChangingOrigin && !this.locality;
  }

  get localityMatches(): Locality[] {
    return this.localityText.trim() === ""
      ? []
      : this.storeFinder.findLocalities(this.localityText);
  }

  get stores(): StoreResult[] {
    const { origin } = this;
    return origin ? this.storeFinder.nearby(this.query, origin.lat, origin.lng) : [];
  }

  get onlineOnlyMerchant(): string | null {
    const merchant = resolveMerchant(this.query);
    return merchant && isOnlineOnlyMerchant(merchant) ? merchant : null;
  }

  setQuery(query: string): void {
    this.query = query;
    this.selectedIndex = 0;
  }

  selectStore(index: number): void {
    this.selectedIndex = index;
  }

  setLocalityText(text: string): void {
    this.localityText = text;
  }

  startChangingOrigin(): void {
    this.isChangingOrigin = true;
    this.localityText = "";
  }

  /** Null returns to the device position. */
  chooseLocality(locality: Locality | null): void {
    this.locality = locality;
    this.isChangingOrigin = false;
    this.selectedIndex = 0;
  }

  /** Chooses the typed locality when it is unambiguous. */
  submitLocalityText(): void {
    const [locality, ...others] = this.localityMatches;
    if (locality && others.length === 0) this.chooseLocality(locality);
  }

  async locateDevice(): Promise<void> {
    this.chooseLocality(null);
    this.position = { status: "locating" };
    this.setPosition(await this.locationProvider.getPosition());
  }

  /** Locates the device if permission was granted in the system settings. Never prompts. */
  async recheckPermission(): Promise<void> {
    if (this.position.status !== "denied" || this.origin) return;
    if (await this.locationProvider.hasPermission()) await this.locateDevice();
  }

  private setPosition(position: PositionResult): void {
    this.position = position;
  }
}
