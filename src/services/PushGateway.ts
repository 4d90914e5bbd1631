/** Remote push. A message carries no records: it only says that the account has changed. */
export type PushGateway = {
  register(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: () => void): () => void;
};
