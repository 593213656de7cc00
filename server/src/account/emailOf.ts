import {signedOut} from '../http/errors';
import type {Services} from '../services';

export async function emailOf({db}: Services, userId: string): Promise<string> {
  const [user] = await db.rows<{email: string}>('SELECT email FROM users WHERE id = $1', [userId]);
  if (!user) {
    throw signedOut();
  }
  return user.email;
}
