/** How this device can tell that its owner is present. */
export type LockMethod = 'biometric' | 'passcode' | 'passkey' | 'none';

export type Authenticator = {
  /** False in a browser, which may open its prompt only after a press. */
  promptsUnasked: boolean;
  method: () => Promise<LockMethod>;
  /** Resolves with whether the owner passed. */
  verify: () => Promise<boolean>;
  /** Like `verify`, and also makes whatever later checks need. */
  enrol: () => Promise<boolean>;
};
