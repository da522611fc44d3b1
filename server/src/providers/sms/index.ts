import axios from "axios";

export interface SmsGateway {
  send(sms: { to: string; text: string }): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** Posts `{ to, text }` as JSON to the operator's gateway. A user and password in the address become basic auth. */
export const createSmsGateway = (url: string): SmsGateway => ({
  async send(sms) {
    await axios.post(url, sms, { timeout: TIMEOUT_MS, maxRedirects: 0 }).catch((error: Error) => {
      // The original error carries the request, and with it the code and the phone number.
      throw new Error(`The SMS gateway failed: ${error.message}`);
    });
  },
});
