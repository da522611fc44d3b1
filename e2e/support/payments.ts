import type { Phone } from "./phone.ts";

/** In the provider's sheet, picks a test method by the start of its label, and saves it. */
export async function saveTestMethod(phone: Phone, label = "Debit card") {
  await phone.tap(new RegExp(`^${label}(?! ending)`));
  await phone.tap("Save");
  await phone.seeNo("No real money moves");
}

/** Opens the provider's sheet from `opener` first. */
export async function addTestMethod(phone: Phone, label = "Debit card", opener = "Add a payment method") {
  await phone.tap(opener);
  await saveTestMethod(phone, label);
}
