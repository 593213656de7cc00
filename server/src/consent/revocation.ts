import type {Services} from '../services';
import type {Grant, OutsideService} from './outsideService';

/** Revoking a refresh token ends its access tokens too (RFC 7009 §2.1). */
export function revokeGrant(service: OutsideService, grant: Grant): Promise<void> {
  return service.revoke(grant.refreshToken ?? grant.accessToken);
}

/** For a grant of which no copy is kept. It is tried once and never rejects, so nobody need wait. */
export function discardGrant(
  {log}: Services,
  service: OutsideService,
  grant: Grant,
): Promise<void> {
  return revokeGrant(service, grant).catch(err => log.warn({err}, 'consent not revoked'));
}
