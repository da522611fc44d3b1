import type { Providers } from "./index.ts";

function refuseCall(): never {
  throw new Error(
    "A provider is never called inside a transaction. Use slowEndpoint for this route, or schedule a job.",
  );
}

const bar = <Provider extends object | null>(provider: Provider): Provider =>
  provider &&
  new Proxy(provider, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      return typeof member === "function" ? refuseCall : member;
    },
  });

/** Providers that can be looked at but not called. Waiting for one in a transaction would hold up every other request. */
export const barProviders = (providers: Providers): Providers => ({
  ...providers,
  payments: bar(providers.payments),
  feeds: bar(providers.feeds),
  mail: bar(providers.mail),
  sms: bar(providers.sms),
  model: bar(providers.model),
});
