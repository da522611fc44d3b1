import { type ComponentType, lazy as lazyComponent, useState } from "react";

const loaders = new Map<unknown, () => Promise<unknown>>();

/**
 * Like React's `lazy`, for a screen that can be fetched ahead. React's own suspends once even if the script is already
 * here, and then leaves the fallback up for 300 ms.
 */
export function lazy<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) {
  let loaded: ComponentType<Props> | undefined;
  async function loadAndKeep() {
    const module = await load();
    loaded = module.default;
    return module;
  }
  const Suspending = lazyComponent(loadAndKeep);

  function LazyScreen(props: Props) {
    // Changing from one to the other would mount the screen afresh.
    const [Screen] = useState(() => loaded ?? Suspending);
    return <Screen {...props} />;
  }
  loaders.set(LazyScreen, loadAndKeep);
  return LazyScreen;
}

/** A screen that fails to load now is tried again when it is opened. */
export const preload = (screens: unknown[]) => Promise.allSettled(screens.map((screen) => loaders.get(screen)?.()));
