import { createApiClient } from '../api/createApiClient';
import { createReplica } from '../sync/createReplica';
import { createSyncService } from '../sync/createSyncService';
import { createAccountService } from './createAccountService';
import { createEntitlementService } from './createEntitlementService';
import { createFamilyService } from './createFamilyService';
import { createSessionService } from './createSessionService';
import { createSignInService } from './createSignInService';
import { createSubscriptionService } from './createSubscriptionService';

/** Everything that talks to the backend. */
export function createAccountServices(context) {
  const api = createApiClient(context);
  const replica = createReplica(context);
  const session = createSessionService({ ...context, api, replica });
  const entitlement = createEntitlementService({ ...context, session });
  const sync = createSyncService({ ...context, replica, session, entitlement });
  const accountContext = { ...context, api, session, entitlement, sync };
  return {
    api,
    session,
    entitlement,
    sync,
    signIn: createSignInService(accountContext),
    account: createAccountService(accountContext),
    subscription: createSubscriptionService(accountContext),
    family: createFamilyService(accountContext),
  };
}
