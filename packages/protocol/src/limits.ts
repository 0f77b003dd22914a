/** Sizes that the server enforces and that clients check before they send. */
export const LIMITS = {
  messageText: 4000,
  messagePreview: 140,
  attachmentBytes: 10 * 1024 * 1024,
  attachmentsPerMessage: 5,
  welcomeMessage: 300,
  agentInstructions: 4000,
  name: 80,
  domainsPerSite: 50,
  url: 2000,
  signInCodeDigits: 8,
  defaultPageSize: 50,
  maxPageSize: 200,
} as const;

/** Typing ends by itself this long after the last signal. */
export const TYPING_EXPIRY_MS = 6000;
