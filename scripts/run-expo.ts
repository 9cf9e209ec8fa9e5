import { spawn } from "node:child_process";
import { once } from "node:events";

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI so that it needs no connection. Rejects when it exits with an error. */
export async function runExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    // Its output goes to standard error, which leaves standard output to the calling command.
    stdio: ["inherit", process.stderr, "inherit"],
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
  const stopChild = (): boolean => child.kill();
  process.on("SIGTERM", stopChild);
  const [exitCode] = (await once(child, "exit")) as [number | null];
  process.off("SIGTERM", stopChild);
  if (exitCode) throw new Error(`expo ${expoArguments[0]} failed: exitCode=${exitCode}`);
}
