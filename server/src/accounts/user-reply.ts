import { PRESSURE_UNITS, TEMP_UNITS } from '@autocross/rules/units';
import { z } from 'zod';
import type { Services } from '../services';
import { needsCurrentPassword } from './passwords';
import type { SignedIn } from './sessions';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    driverId: z.string().nullable(),
    pressureUnit: z.enum(PRESSURE_UNITS),
    tempUnit: z.enum(TEMP_UNITS),
    createdAt: z.string(),
    hasPassword: z.boolean(),
    needsCurrentPassword: z.boolean().describe('Whether this session must give it to set another'),
  })
  .meta({ id: 'User' });

export async function userReply(
  services: Services,
  { user, session }: SignedIn,
): Promise<z.input<typeof userSchema>> {
  const driver = user.driverId && (await services.publisher.archive()).driver(user.driverId);
  return {
    id: String(user.id),
    email: user.email,
    driverId: driver ? String(driver.id) : null,
    pressureUnit: user.pressureUnit,
    tempUnit: user.tempUnit,
    createdAt: user.createdAt.toISOString(),
    hasPassword: user.passwordHash !== null,
    needsCurrentPassword: needsCurrentPassword({ user, session }),
  };
}
