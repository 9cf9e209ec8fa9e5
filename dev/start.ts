// Starts the sample feed server and Metro for the dev entry. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { listenOnLoopback } from "./listen-on-loopback";
import { runCommand } from "../scripts/run-command";
import { createSampleListener } from "./sample-feeds/sample-server";

/** Fixed, because stored deals keep their image URLs between runs. */
const SAMPLE_SERVER_PORT = Number(process.env.SAMPLE_SERVER_PORT ?? 8790);

runCommand(async () => {
  const server = await listenOnLoopback(createSampleListener(), SAMPLE_SERVER_PORT);
  console.log(`Sample feeds: ${server.origin}/feeds/slickdeals`);

  const expoArguments = ["start", "dev", "--localhost", ...process.argv.slice(2)];
  const metro = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_SAMPLE_ORIGIN: server.origin,
    },
  });
  process.on("SIGTERM", () => metro.kill());
  const [exitCode] = (await once(metro, "exit")) as [number | null];
  server.close();
  process.exitCode = exitCode ?? 0;
});
