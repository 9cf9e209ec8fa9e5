// Starts the sample feed server and Metro for the dev entry. Arguments go to `expo start`.
import { listenOnLoopback } from "./listen-on-loopback";
import { runCommand } from "../scripts/run-command";
import { runExpo } from "../scripts/run-expo";
import { createSampleListener } from "./sample-feeds/sample-server";

/** Fixed, because stored deals keep their image URLs between runs. */
const SAMPLE_SERVER_PORT = Number(process.env.SAMPLE_SERVER_PORT ?? 8790);
const PREVIEW_PORT = process.env.PORT ?? "8081";

runCommand(async () => {
  const server = await listenOnLoopback(createSampleListener(), SAMPLE_SERVER_PORT);
  console.log(`Open http://localhost:${PREVIEW_PORT} in Chromium. The first load takes a minute.`);
  await runExpo(["start", "dev", "--localhost", "--port", PREVIEW_PORT, ...process.argv.slice(2)], {
    EXPO_PUBLIC_SAMPLE_ORIGIN: server.origin,
  }).finally(server.close);
});
