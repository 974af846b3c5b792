import { AppError } from '../../domain/AppError';

/** Throws `localNetworkDenied` if the viewer has refused the permission. May show the system's prompt. */
export async function assertLocalNetworkAccess({ localNetworkPermission }) {
  if ((await localNetworkPermission.check()) === 'denied') {
    throw new AppError('localNetworkDenied', 'The local network permission is denied');
  }
}
