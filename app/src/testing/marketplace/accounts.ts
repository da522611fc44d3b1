import { CHANNELS, accountRoutes, signInRoutes } from "@peer-rental/core/accounts";
import { paymentRoutes } from "@peer-rental/core/payments";
import { DEFAULT_MARKETPLACE_NAME, systemRoutes } from "@peer-rental/core/system";

import { SAMPLE_PLACE, insert, newId, records, serve, userOf } from "./records";

export const addUser = (fields: object = {}) =>
  insert(records.users, { displayName: "Sample owner", ...SAMPLE_PLACE, ...fields });

const methodsOf = (user) => records.methods.filter(({ userId }) => userId === user.id);

export function addMethod(user, token = "card_ok") {
  const kind = token.startsWith("bank") ? "bank" : "card";
  const label = kind === "bank" ? "Checking" : "Card ending 4242";
  return insert(records.methods, {
    userId: user.id,
    token,
    kind,
    label,
    isWaiting: false,
    isDefault: methodsOf(user).length === 0,
  });
}

export const accountHandlers = [
  serve(systemRoutes.marketplace, () => ({
    name: DEFAULT_MARKETPLACE_NAME,
    signInBy: [...CHANNELS],
    isTestMode: true,
  })),
  serve(signInRoutes.sendCode, ({ body }) => ({ contact: body.contact, channel: "email" })),
  // Any code will do, as in the demo.
  serve(signInRoutes.signIn, ({ body: { contact } }) => {
    const user = records.users.find((each) => each.contact === contact) ?? insert(records.users, { contact });
    const token = newId();
    records.sessions.set(token, user);
    return { token, user };
  }),
  serve(signInRoutes.signOut, ({ token }) => void records.sessions.delete(token)),
  serve(accountRoutes.me, ({ user }) => user),
  serve(accountRoutes.saveProfile, ({ user, body }) => Object.assign(user, body)),
  serve(accountRoutes.person, ({ params }) => userOf(params.id)),
  serve(paymentRoutes.listMethods, ({ user }) => ({ items: methodsOf(user) })),
  serve(paymentRoutes.addMethod, ({ user, body }) => addMethod(user, body.token)),
];
