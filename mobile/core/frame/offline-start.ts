// A phone app holds its own code, so it always starts.
export {};
