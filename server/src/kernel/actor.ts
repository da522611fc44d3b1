/** Who is making a request. */
export interface Actor {
  id: string;
  sessionId: string;
  /** When the session ends by itself, if it does. */
  expiresAt: Date | null;
  isAdmin: boolean;
}

/** Finds whose session a token is, if it is a live one. */
export type Authenticate = (token: string) => Promise<Actor | undefined>;
