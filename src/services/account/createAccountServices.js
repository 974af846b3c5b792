import { createApiClient } from '../api/createApiClient';
import { createReplica } from '../sync/createReplica';
import { createSyncService } from '../sync/createSyncService';
import { createEntitlementService } from './createEntitlementService';
import { createSessionService } from './createSessionService';

/** Everything that talks to the backend. */
export function createAccountServices(context) {
  const api = createApiClient(context);
  const replica = createReplica(context);
  const session = createSessionService({ ...context, api, replica });
  const entitlement = createEntitlementService({ ...context, session });
  const sync = createSyncService({ ...context, replica, session, entitlement });
  return { api, session, entitlement, sync };
}
