export interface GoogleTables {
  /** The subject is Google's id for an account. Unlike its address, it never changes hands. */
  googleIdentities: { subject: string; userId: string };
  /** Google accounts that wait for an emailed link to prove their address. */
  googleConfirmations: { signInHash: string; subject: string };
  /** Sign-ins that have been started and not finished. */
  googleNonces: { nonce: string; expiresAt: string };
}
