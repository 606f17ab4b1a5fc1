export interface PlatformTables {
  images: { id: string; jpeg: Buffer };
}
