/** The OpenID Connect issuers and key set addresses that Apple and Google publish. */
export const IDENTITY_PROVIDERS = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    keySetUrl: 'https://appleid.apple.com/auth/keys',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};
