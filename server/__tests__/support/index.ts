export * from "./client";
export * from "./company";
export * from "./server";
export * from "./storage";
export * from "./command-line";
