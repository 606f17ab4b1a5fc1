import type { ReactNode } from "react";
import { RootNavigator } from "@/app/RootNavigator";
import { restoreDevice } from "@/core/auth/restore";
import { Providers } from "@/core/frame/Providers";
import { createStore } from "@/store";

const store = createStore();
void restoreDevice(store);

export function App(): ReactNode {
  return (
    <Providers store={store}>
      <RootNavigator />
    </Providers>
  );
}
