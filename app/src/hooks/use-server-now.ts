import { useEffect, useState } from "react";

import { useServerStatus } from "./use-server-status";

const TICK_MS = 15_000;

/** The server's time in milliseconds, kept running on the device. Undefined until the server has said what it is. */
export function useServerNow(): number | undefined {
  const { data, dataUpdatedAt } = useServerStatus();
  const [deviceNow, setDeviceNow] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return data && Date.parse(data.now) + Math.max(0, deviceNow - dataUpdatedAt);
}
