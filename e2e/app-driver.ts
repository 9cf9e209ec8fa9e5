import {
  expect,
  test as baseTest,
  type CDPSession,
  type Locator,
  type Page,
} from "@playwright/test";

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_MS = 800;
const ANIMATION_MS = 700;

/** Operates the app as a user would, with real touch events. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  get rows() {
    return this.page
      .getByTestId("deal-row")
      .filter({ has: this.page.getByRole("button").or(this.page.getByRole("checkbox")) });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole("textbox", { name });
  }

  /** Returns the row at `index` from the top. Recycled cells are not in display order in the DOM. */
  async getRow(index: number) {
    await expect(this.rows.nth(index)).toBeVisible();
    const tops = await this.rows.evaluateAll((rows) =>
      rows.map((row) => row.getBoundingClientRect().top),
    );
    const row = this.rows.nth(tops.indexOf([...tops].sort((left, right) => left - right)[index]));
    const label = await row.locator("[aria-label]").first().getAttribute("aria-label");
    const stableLabel = label.split(", ").slice(0, -2).join(", ");
    return this.rows.filter({ has: this.page.getByLabel(stableLabel) });
  }

  async openPath(path = "/") {
    await this.page.goto(path);
  }

  /** Opens a deal list and waits until its sources have answered. */
  async loadList(path = "/") {
    await this.openPath(path);
    await this.waitForRefresh();
  }

  async waitForRefresh() {
    await expect(this.getButton(/^Updated /)).toBeVisible();
  }

  async waitForAnimations() {
    await this.page.waitForTimeout(ANIMATION_MS);
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async tapTab(name: string) {
    await this.page.getByRole("tab", { name }).tap();
  }

  async tapRow(index: number) {
    await (await this.getRow(index)).tap();
  }

  async saveRow(index: number) {
    const row = await this.getRow(index);
    await row.getByRole("button", { name: "Save", exact: true }).tap();
    await expect(row.getByTestId("strip-saved")).toBeVisible();
  }

  async selectRows(firstIndex: number, ...otherIndexes: number[]) {
    const releaseTouch = await this.startDrag(await this.getRow(firstIndex), 0, 0);
    await expect(this.getText("1 selected")).toBeVisible();
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await releaseTouch();
    for (const index of otherIndexes) await this.tapRow(index);
  }

  /** Touches `target` and moves by the given offset. Returns a function that lifts the finger. */
  async startDrag(target: Locator, offsetX: number, offsetY: number) {
    const box = await target.boundingBox();
    const start = { x: box.x + box.width * 0.7, y: box.y + box.height / 2 };
    await this.devTools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [start],
    });
    await this.page.waitForTimeout(100);
    for (let step = 1; step <= DRAG_STEP_COUNT && (offsetX || offsetY); step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = { x: start.x + offsetX * fraction, y: start.y + offsetY * fraction };
      await this.devTools.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [point],
      });
    }
    return () =>
      this.devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async dragBy(target: Locator, offsetX: number, offsetY: number) {
    const releaseTouch = await this.startDrag(target, offsetX, offsetY);
    await this.waitForAnimations();
    await releaseTouch();
  }

  /** Delays the requests that match `urlPattern` until the returned function is called. */
  async delayRequests(urlPattern: RegExp) {
    let releaseRequests: () => void;
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.page.route(urlPattern, (route) => release.then(() => route.fallback()));
    return releaseRequests;
  }

  async goOffline() {
    await this.page.context().setOffline(true);
  }

  /** Waits for `text`, then saves a screenshot under screenshots/<project>/. */
  async captureState(name: string, text?: string | RegExp) {
    if (text) await expect(this.getText(text).first()).toBeVisible();
    await this.waitForAnimations();
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  }
}

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, context }, runTest) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      // Chromium logs each failed request, and some feed and image requests fail on purpose.
      const isRequestLog = /\/(feeds|images)\//.test(message.location().url);
      if (message.type() === "error" && !isRequestLog) errors.push(message.text());
    });

    // A development build connects to Metro's sockets, and an export has no Metro behind it.
    await page.routeWebSocket(/./, () => {});

    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 20, bottom: 16 } });
    await runTest(new AppDriver(page, devTools));
    expect(errors.filter((error) => !error.includes("Scenario: "))).toEqual([]);
  },
});
