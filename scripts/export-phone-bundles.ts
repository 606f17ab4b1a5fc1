import { exportApp } from "./support/expo";

// Catches imports that only the web accepts. It needs neither platform's SDK.
for (const platform of ["ios", "android"] as const) exportApp(platform, `.cache/bundles/${platform}`);
