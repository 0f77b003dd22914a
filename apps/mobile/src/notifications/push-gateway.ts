/** A visitor's message, as the owner is told of it. */
export interface Push {
  /** The same for every delivery of one message. */
  id: string;
  conversationId: string;
  title: string;
  body: string;
}

/** Where pushes come from. A version backed by APNs or FCM would reach a closed app too. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  /** Returns the function that removes the handler. */
  onReceive(handler: (push: Push) => void): () => void;
}
