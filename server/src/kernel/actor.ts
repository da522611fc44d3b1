/** Who is making a request. */
export interface Actor {
  id: string;
  sessionId: string;
  /** When the session expires, or null if it never does. */
  expiresAt: Date | null;
  isAdmin: boolean;
}

/** Gives the user of a session token, or undefined if the session has ended. */
export type Authenticate = (token: string) => Promise<Actor | undefined>;
