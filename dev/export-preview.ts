import type { RequestListener } from "node:http";
import sirv from "sirv";

import { runExpo } from "../scripts/run-expo";

const SAMPLE_PATH = /^\/(feeds|images)\//;

/** Exports the dev entry, and returns a listener that serves it beside `sampleListener`. */
export async function exportPreview(
  sampleListener: RequestListener,
  exportArguments: string[] = [],
): Promise<RequestListener> {
  // The CLI would take the project directory as the value of a preceding boolean flag.
  await runExpo(["export", "-p", "web", ...exportArguments, "--output-dir", "dist", "dev"]);
  const serveFile = sirv("dev/dist", { single: true, dotfiles: true, maxAge: 3600 });
  return (request, response) =>
    SAMPLE_PATH.test(request.url ?? "")
      ? sampleListener(request, response)
      : serveFile(request, response);
}
