import { modelName, osName, osVersion } from "expo-device";

/** How this device is listed among a member's sign-in attempts. */
export const deviceName = [modelName, osName, osVersion].filter(Boolean).join(" ");
