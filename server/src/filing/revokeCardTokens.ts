import {discardGrant} from '../consent/revocation';
import type {Services} from '../services';

/** For deleting an account: no upload that is still on its way gets in afterwards. */
export async function revokeCardTokens(services: Services, userId: string): Promise<void> {
  const {db, gateway, secrets} = services;
  if (!gateway) {
    return;
  }
  const held = await db.rows<{sealed: Buffer}>(
    'SELECT sealed_token AS sealed FROM deliveries WHERE user_id = $1 AND sealed_token IS NOT NULL',
    [userId],
  );
  const tokens = held.map(({sealed}) => secrets.open(userId, sealed).toString());
  await Promise.all(
    tokens.map(accessToken => discardGrant(services, gateway, {accessToken, refreshToken: null})),
  );
}
