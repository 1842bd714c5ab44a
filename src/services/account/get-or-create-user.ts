import type { CallableInput } from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';

import type { Services } from '@/services/create-services';

export async function getOrCreateUser(
  { functions, users }: Services,
  userId: string,
  profile: CallableInput<'createProfile'>,
): Promise<User> {
  const existingUser = await users.getUser(userId);
  if (existingUser) return existingUser;
  await functions.call('createProfile', profile);
  const user = await users.getUser(userId);
  if (!user) throw new Error(`users/${userId} is missing after createProfile`);
  return user;
}
