import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  createEntitlement,
  createLinkedDevice,
  dropRequest,
  refuseWith,
} from '../../../test/account/createStubBackend';
import { renderWithBackend } from '../../../test/account/renderWithBackend';
import { renderApp } from '../../../test/renderApp';
import { enterText, press } from '../../../test/screenActions';

const PRO = createEntitlement({ tier: 'pro' });

/** Presses the last button with this name, which is that of the open sheet. */
async function confirmSheet(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

async function renderWithUnsentChange(routeName) {
  const app = await renderWithBackend(routeName, {
    entitlement: PRO,
    handlers: { 'GET /sync': dropRequest },
  });
  await act(() =>
    app.services.viewing.saveProgress({ fileId: randomUUID(), positionSec: 300, durationSec: 6000 }),
  );
  return app;
}

describe('Account', () => {
  it('says that sync is not set up in a build without a backend', async () => {
    await renderApp({ route: { name: 'Account' } });
    expect(await screen.findByText('Sync isn’t set up')).toBeOnTheScreen();
  });

  it('says that Restore found nothing', async () => {
    await renderWithBackend('Account');
    await press('Restore purchases');
    expect(await screen.findByText('No subscription was found for this account.')).toBeOnTheScreen();
  });

  it('asks again before it signs out with unsent changes', async () => {
    await renderWithUnsentChange('Account');
    await press('Sign out');
    await confirmSheet('Sign out');
    await screen.findByText('1 change couldn’t be sent');
    await press('Sign out anyway');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    const { backend } = await renderWithBackend('Account', { handlers: { 'DELETE /account': () => {} } });
    await press('Delete account');
    await confirmSheet('Delete account');
    await screen.findByText('Your account was deleted.');
    expect(backend.listRequests('DELETE /account')).toHaveLength(1);
  });
});

it('announces a revoked session on any screen', async () => {
  await renderWithBackend('Library', { handlers: { 'GET /entitlement': refuseWith('unauthorized') } });
  expect(await screen.findByText('You were signed out. Your library is still here.')).toBeOnTheScreen();
});

it("shows the trial's remaining days on More", async () => {
  const expiresAt = new Date(Date.now() + 5 * 24 * 60 * 60 * 1000).toISOString();
  await renderWithBackend('More', { entitlement: createEntitlement({ tier: 'trial', expiresAt }) });
  expect(await screen.findByRole('button', { name: 'Pro trial · 5 days left · Manage' })).toBeOnTheScreen();
});

describe('the sync section of Settings', () => {
  it('counts the pending changes', async () => {
    await renderWithUnsentChange('Settings');
    expect(await screen.findByText('1 change')).toBeOnTheScreen();
  });

  it('shows the last sync', async () => {
    await renderWithBackend('Settings');
    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  it('turns sync off', async () => {
    const { services } = await renderWithBackend('Settings');
    await press('Sync', 'switch');
    await waitFor(() => expect(services.settings.store.getState().syncEnabled).toBe(false));
  });
});

describe('Devices', () => {
  const renderDevices = (devices, deviceLimit) =>
    renderWithBackend('Devices', {
      handlers: {
        'GET /devices': () => ({ devices: [...devices], deviceLimit }),
        'DELETE /devices/ipad': () => void devices.shift(),
      },
    });

  it('removes an unlinked device from the list', async () => {
    await renderDevices([createLinkedDevice('iPad'), createLinkedDevice('Phone', { isCurrent: true })], 5);
    await screen.findByText('Last seen 2 hours ago');
    await press('Unlink iPad');
    await confirmSheet(/^Unlink$/);
    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });

  it('explains why this device is paused', async () => {
    await renderDevices(
      [createLinkedDevice('iPad'), createLinkedDevice('Phone', { isCurrent: true, isPaused: true })],
      1,
    );
    expect(await screen.findByText('Sync is paused on this device')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { backend } = await renderWithBackend('Devices', { handlers: { 'GET /devices': dropRequest } });
    await screen.findByText('Couldn’t load your devices');
    backend.handlers['GET /devices'] = () => ({ devices: [createLinkedDevice('iPad')], deviceLimit: 5 });
    await press('Try again');
    expect(await screen.findByText('iPad')).toBeOnTheScreen();
  });
});

describe('Family sharing', () => {
  function renderFamily(overrides, handlers) {
    const family = { canInvite: false, memberLimit: 5, owner: null, members: [], ...overrides };
    return renderWithBackend('Family', { handlers: { 'GET /family': () => family, ...handlers } });
  }

  it("shares an invitation's code", async () => {
    const invite = { code: 'ABCDE-23456', expiresAt: new Date().toISOString() };
    const { services } = await renderFamily({ canInvite: true }, { 'POST /family/invites': () => invite });
    await press('Invite someone');
    await press('Share invitation');
    await waitFor(() =>
      expect(services.adapters.shareText.texts).toEqual([expect.stringContaining('ABCDE-23456')]),
    );
  });

  it('explains a refused code beside its field', async () => {
    await renderFamily({}, { 'POST /family/join': refuseWith('familyFull') });
    await press(/^Join a family/);
    await enterText('Invitation code', 'abcde23456');
    await press(/^Join$/);
    expect(await screen.findByText('This family has no place left.')).toBeOnTheScreen();
  });

  it('shows the family after joining it', async () => {
    const { backend } = await renderFamily();
    backend.handlers['POST /family/join'] = () => {
      backend.handlers['GET /family'] = () => ({
        memberLimit: 5,
        owner: { email: 'sam@example.com' },
        members: [],
      });
      return (backend.entitlement = createEntitlement({ tier: 'pro', familyShared: true }));
    };
    await press(/^Join a family/);
    await enterText('Invitation code', 'abcde23456');
    await press(/^Join$/);
    expect(await screen.findByText('Shares Pro with you')).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const { backend } = await renderFamily({
      members: [{ id: 'sam', email: 'sam@example.com', joinedAt: new Date().toISOString() }],
    });
    await press('Remove sam@example.com');
    await confirmSheet(/^Remove$/);
    await waitFor(() => expect(backend.listRequests('DELETE /family/members/sam')).toHaveLength(1));
  });

  it('leaves a family after a confirmation', async () => {
    const { backend } = await renderFamily({ owner: { email: 'sam@example.com' } });
    await press('Leave family');
    await confirmSheet(/^Leave$/);
    await waitFor(() => expect(backend.listRequests('DELETE /family/membership')).toHaveLength(1));
  });
});

it('mentions neither a server nor lookups on Privacy in a build without them', async () => {
  await renderApp({ route: { name: 'Privacy' } });
  await screen.findByText('On your network');
  expect(screen.queryByText(/On Kinora’s server|Online lookups/)).toBeNull();
});
