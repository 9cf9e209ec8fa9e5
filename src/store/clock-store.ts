import { makeAutoObservable } from "mobx";

/** The current time, at the resolution that ages are displayed in. */
export class ClockStore {
  now = Date.now();

  constructor() {
    makeAutoObservable(this);
  }

  updateTime(): void {
    this.now = Date.now();
  }
}
