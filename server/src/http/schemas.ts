import { z } from 'zod';

const LARGEST_ID = 2 ** 31 - 1;

/** An ID as the API takes it. Text that is no ID becomes 0, which nothing has: a plain 404. */
export const idInput = z
  .string()
  .transform(text => (/^[1-9]\d*$/.test(text) && Number(text) <= LARGEST_ID ? Number(text) : 0));

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
