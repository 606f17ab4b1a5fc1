import type { ReactNode } from "react";
import { RootNavigator } from "@/app/RootNavigator";
import { restoreDevice } from "@/core/auth/restore";
import { startClient } from "@/core/connection/client";
import { device } from "@/core/connection/device";
import { Providers } from "@/core/frame/Providers";
import { createStore } from "@/store";

const store = createStore();
startClient(store, device);
void restoreDevice(store);

export function App(): ReactNode {
  return (
    <Providers store={store}>
      <RootNavigator />
    </Providers>
  );
}
