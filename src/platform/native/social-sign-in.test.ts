import {
  AppleAuthenticationUserDetectionStatus,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import { createNativeSocialSignIn } from './social-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication/build/AppleAuthentication.types'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-nonce' }));

const CREDENTIAL: AppleAuthenticationCredential = {
  user: 'subject',
  state: null,
  fullName: null,
  email: null,
  realUserStatus: AppleAuthenticationUserDetectionStatus.UNKNOWN,
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
};

it("returns Apple's identity token and authorization code with the nonce", async () => {
  jest.mocked(signInAsync).mockResolvedValue(CREDENTIAL);

  expect(await createNativeSocialSignIn().requestIdentity('apple')).toEqual({
    provider: 'apple',
    identityToken: 'identity-token',
    authorizationCode: 'authorization-code',
    nonce: 'random-nonce',
  });
});

it("returns null when the member cancels Apple's sheet", async () => {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await createNativeSocialSignIn().requestIdentity('apple')).toBeNull();
});
