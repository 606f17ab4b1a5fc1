import { printAsync } from "expo-print";

export async function printPage(html: string): Promise<void> {
  await printAsync({ html });
}
