import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildRss } from "@test/builders";
import { startLoopbackServer } from "@test/loopback-server";

import { createSampleListener, FAILING_SOURCE_ID } from "../dev/sample-feeds/sample-server";

function runScript(name: string, ...scriptArguments: string[]) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    const nodeArguments = ["--import", "tsx", `scripts/${name}.ts`, ...scriptArguments];
    execFile(process.execPath, nodeArguments, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

describe("inspect:feed", () => {
  const feedDirectory = mkdtempSync(path.join(tmpdir(), "salewire-"));
  const feedPath = path.join(feedDirectory, "feed.xml");
  afterAll(() => rmSync(feedDirectory, { recursive: true }));

  it("prints duplicates with one groupId", async () => {
    writeFileSync(feedPath, buildRss(["Kettle $30"]));
    const { stdout } = await runScript(
      "inspect-feed",
      `slickdeals=${feedPath}`,
      `dealnews=${feedPath}`,
    );
    const [first, second] = stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect([first.id, second.id]).toContain(first.groupId);
    expect(second.groupId).toBe(first.groupId);
  });

  it("exits with 1 and the reason for a file that is not a feed", async () => {
    writeFileSync(feedPath, "<html></html>");
    expect(await runScript("inspect-feed", `slickdeals=${feedPath}`)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("no RSS or Atom root"),
    });
  });
});

describe("check:sources", () => {
  it("reports only the sample server's failing source", async () => {
    const origin = await startLoopbackServer(
      createSampleListener({ hasLatency: false, entryCount: 3 }),
    );
    expect(await runScript("check-sources", "--sample-origin", origin)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/'lookup-by-text' +│ 'ok'/),
      stderr: `Checks failed: ids=${FAILING_SOURCE_ID}\n`,
    });
  });
});
