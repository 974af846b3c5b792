import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createLinkedDevice,
  createSessionReply,
  dropRequest,
  refuseWith,
} from '../../../../test/account/createStubBackend';
import { renderWithBackend } from '../../../../test/account/renderWithBackend';
import { enterText, press } from '../../../../test/screenActions';

const renderSignIn = (options) => renderWithBackend('SignIn', { isSignedIn: false, ...options });
const enterCode = (text) => act(() => enterText('Six-digit code', text));

function createProvider(name, overrides) {
  return { name, isAvailable: async () => true, requestIdToken: async () => 'id-token', ...overrides };
}

async function requestCode(email = 'robin@example.com') {
  await enterText('Email', email);
  await press('Email me a code');
}

async function signInWithCode(code = '048213') {
  await requestCode();
  await screen.findByText('Check your email');
  await enterCode(code);
}

it('signs in with a pasted code and returns to the screen before', async () => {
  const { backend, getCurrentRoute } = await renderSignIn();
  await signInWithCode('048 213');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Library'));
  expect(backend.listRequests('POST /auth/verify')).toMatchObject([
    { code: '048213', device: { name: 'Test phone' } },
  ]);
});

it('keeps sync off when the viewer turns its switch off', async () => {
  const { services } = await renderSignIn();
  expect(await screen.findByRole('switch', { name: 'Sync' })).toBeChecked();
  await press('Sync', 'switch');
  await signInWithCode();
  await screen.findByText('Signed in as robin@example.com');
  expect(services.settings.store.getState().syncEnabled).toBe(false);
});

it('explains an invalid address without a request', async () => {
  const { backend } = await renderSignIn();
  await requestCode('robin');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(backend.listRequests('POST /auth/code')).toEqual([]);
});

it('keeps the address when the backend is unreachable', async () => {
  await renderSignIn({ handlers: { 'POST /auth/code': dropRequest } });
  await requestCode();
  expect(await screen.findByText(/^Can’t reach Kinora/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@example.com');
});

it('explains a wrong code', async () => {
  await renderSignIn({ handlers: { 'POST /auth/verify': refuseWith('invalidCode') } });
  await signInWithCode();
  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

it('sends a new code after 30 seconds', async () => {
  const { backend, services } = await renderSignIn();
  await signInWithCode('04');
  services.clock.advance(30_000);
  await press('Send a new code');
  await screen.findByText('A new code is on its way.');
  expect(backend.listRequests('POST /auth/code')).toHaveLength(2);
});

describe('at the device limit', () => {
  const reachLimit = (unlinkToken, ...names) =>
    refuseWith('deviceLimitReached', {
      unlinkToken,
      deviceLimit: 1,
      devices: names.map((name) => createLinkedDevice(name)),
    });

  it('unlinks the chosen device and signs in without a new code', async () => {
    const { backend } = await renderSignIn({
      handlers: {
        'POST /auth/verify': reachLimit('first', 'iPad', 'Pixel'),
        'POST /auth/unlink': () => createSessionReply(),
      },
    });
    await signInWithCode();
    await press(/^iPad/, 'radio');
    await press('Unlink and sign in');
    await screen.findByText('Signed in as robin@example.com');
    expect(backend.listRequests('POST /auth/unlink')).toEqual([{ unlinkToken: 'first', deviceId: 'ipad' }]);
  });

  it('asks again with the new token while the account is still full', async () => {
    const { backend } = await renderSignIn({
      handlers: {
        'POST /auth/verify': reachLimit('first', 'iPad', 'Pixel'),
        'POST /auth/unlink': reachLimit('second', 'iPad'),
      },
    });
    await signInWithCode();
    await press('Unlink and sign in');
    await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(1));
    await press('Unlink and sign in');
    await waitFor(() =>
      expect(backend.listRequests('POST /auth/unlink')[1]).toEqual({
        unlinkToken: 'second',
        deviceId: 'ipad',
      }),
    );
  });
});

describe('providers', () => {
  it.each([
    ['the backend', { apple: false, google: true }, {}],
    ['the build', { apple: true, google: true }, { isAvailable: async () => false }],
  ])('leaves out a provider that %s lacks', async (_, enabledProviders, appleOverrides) => {
    await renderSignIn({
      adapters: { identityProviders: [createProvider('apple', appleOverrides), createProvider('google')] },
      handlers: { 'GET /auth/providers': () => enabledProviders },
    });
    await screen.findByRole('button', { name: 'Continue with Google' });
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('explains a token that the backend rejects', async () => {
    await renderSignIn({
      adapters: { identityProviders: [createProvider('google')] },
      handlers: {
        'GET /auth/providers': () => ({ google: true }),
        'POST /auth/google': refuseWith('invalidIdToken'),
      },
    });
    await press('Continue with Google');
    expect(await screen.findByText(/^That sign-in couldn’t be confirmed/)).toBeOnTheScreen();
  });
});
