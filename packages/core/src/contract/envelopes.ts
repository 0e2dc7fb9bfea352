import { z } from 'zod';
import { idSchema, wholeNumber } from './fields';
import { LIMITS } from './limits';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each refused field, by its name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().pipe(wholeNumber(1, LIMITS.pageSize)).default(100),
  cursor: z.string().max(4000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A pairing or invite code, shown once. */
export const oneUseCodeSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type OneUseCode = z.infer<typeof oneUseCodeSchema>;

export const serverInfoSchema = z.object({
  name: z.literal('field-team-tracker'),
  version: z.string(),
  mailEnabled: z.boolean(),
  geocoderEnabled: z.boolean(),
  mapTilesUrl: z.string().nullable(),
  mapTilesCredit: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
