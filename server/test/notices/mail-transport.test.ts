import { expect, test } from "vitest";

import { createSmtpTransport } from "../../src/providers/mail/index.ts";

// A transport connects only when it sends, so none of these hosts is reached.
test.each([
  ["smtp://user:secret@mail.example.com:587", true],
  ["smtp://mail.example.com?requireTLS=false&ignoreTLS=true", true],
  ["smtp://127.0.0.1.example.com", true],
  ["smtp://127.0.0.1:2525", false],
  ["smtp://LOCALHOST", false],
  ["smtp://[::1]:25", false],
])("%s must have TLS: %s", (url, isRequired) => {
  expect(Boolean(createSmtpTransport(url).options.requireTLS)).toBe(isRequired);
});
