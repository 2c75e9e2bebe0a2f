/** WebAuthn with this device's own authenticator. There is no server, so it proves presence and protects no key. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '../i18n';
import type { Authenticator } from './types';

const PASSKEY_ID = 'passkeyId';
const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0x04;

const randomBytes = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

const userVerified = (authenticatorData: ArrayBuffer): boolean =>
  ((new Uint8Array(authenticatorData)[FLAGS_BYTE] ?? 0) & USER_VERIFIED) !== 0;

const enrol = async (): Promise<boolean> => {
  const name = t('common.appName');
  const { rawId, response } = (await navigator.credentials.create({
    publicKey: {
      challenge: randomBytes(),
      rp: { name },
      // A fixed user makes a new passkey replace the old one.
      user: { id: new TextEncoder().encode(name), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  if (!userVerified((response as AuthenticatorAttestationResponse).getAuthenticatorData())) return false;
  await AsyncStorage.setItem(PASSKEY_ID, JSON.stringify([...new Uint8Array(rawId)]));
  return true;
};

const verify = async (): Promise<boolean> => {
  const stored = await AsyncStorage.getItem(PASSKEY_ID);
  if (stored === null) return enrol();
  const id = new Uint8Array(JSON.parse(stored) as number[]);
  const { response } = (await navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return userVerified((response as AuthenticatorAssertionResponse).authenticatorData);
};

export const authenticator: Authenticator = {
  promptsUnasked: false,
  method: async () =>
    (await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()) ? 'passkey' : 'none',
  verify,
  enrol,
};
