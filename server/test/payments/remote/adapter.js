// An adapter as an operator would write one. It imports nothing from the product.
const CALLS = [
  ...["openEntryPage", "listMethods", "addMethod", "removeMethod", "addPayoutAccount"],
  ...["hold", "capture", "release", "refund", "payout", "lookUp", "notices", "acknowledge", "statement"],
];
const withDates = (name, value) => (name.endsWith("At") ? new Date(value) : value);

const callOn =
  ({ PROCESSOR_URL }, name) =>
  async (...parameters) => {
    const request = { method: "POST", body: JSON.stringify(parameters), signal: AbortSignal.timeout(20_000) };
    const response = await fetch(`${PROCESSOR_URL}/${name}`, request);
    if (!response.ok) throw new Error(await response.text());
    return JSON.parse(await response.text(), withDates);
  };

export const createProvider = (environment) => ({
  isTestMode: true,
  ...Object.fromEntries(CALLS.map((name) => [name, callOn(environment, name)])),
});

export const createTestKit = (environment) => ({
  provider: createProvider(environment),
  tokenFor: (behaviour) => (behaviour === environment.BROKEN_TOKEN ? "card_ok" : behaviour),
  passDays: callOn(environment, "passDays"),
});
