import { registerRootComponent } from "expo";

import { App } from "./src/app";
import { whenIdle } from "./src/lib/idle";
import { keepAppOnDevice } from "./src/lib/keep-app";
import { preloadLikelyScreens } from "./src/navigation/screens";

registerRootComponent(App);
void whenIdle().then(preloadLikelyScreens).then(keepAppOnDevice);
