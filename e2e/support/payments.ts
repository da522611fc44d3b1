import type { Phone } from "./phone.ts";

/** Opens the provider's sheet from `opener`, picks a test method by the start of its label, and saves it. */
export async function addTestMethod(phone: Phone, label = "Debit card", opener = "Add a payment method") {
  await phone.tap(opener);
  await phone.tap(new RegExp(`^${label}(?! ending)`));
  await phone.tap("Save");
  await phone.seeNo("No real money moves");
}
