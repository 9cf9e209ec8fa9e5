// Serves the exported dev entry with fixed sample deals. Arguments go to `expo export`.
import { exportPreview } from "../dev/export-preview";
import { listenOnLoopback } from "../dev/listen-on-loopback";
import { FIXED_DEAL_NUMBER } from "../dev/sample-feeds/create-sample-feed";
import { createSampleListener } from "../dev/sample-feeds/sample-server";
import { runCommand } from "../scripts/run-command";

runCommand(async () => {
  const sampleListener = createSampleListener({
    newestDealNumber: FIXED_DEAL_NUMBER,
    hasLatency: false,
    entryCount: 15,
  });
  await listenOnLoopback(
    await exportPreview(sampleListener, process.argv.slice(2)),
    Number(process.env.PORT),
  );
});
