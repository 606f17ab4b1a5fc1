import { execFileSync } from "node:child_process";
import path from "node:path";

export function exportApp(platform: "web" | "ios" | "android", outputDir: string): void {
  // Hermes has no compiler for Arm Linux, and the bundle is what needs checking.
  const options = platform === "web" ? [] : ["--no-bytecode"];
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--platform",
      platform,
      "--output-dir",
      path.resolve(outputDir),
      ...options,
    ],
    {
      cwd: "mobile",
      stdio: ["ignore", process.stderr, process.stderr],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}
