import { registerRootComponent } from "expo";
import "./core/frame/offline-start";
import { App } from "./App";

registerRootComponent(App);
