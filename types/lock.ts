import { z } from "zod";
import { instantSchema } from "./entry";

export const PIN_LENGTH = 4;
export const SALT_BYTES = 16;
const HASH_BYTES = 32;

const byteSchema = z.int().min(0).max(255);

export const lockRecordSchema = z.object({
  salt: z.array(byteSchema).length(SALT_BYTES),
  hash: z.array(byteSchema).length(HASH_BYTES),
  failedCount: z.int().min(0),
  lockedUntil: instantSchema.nullable(),
});

export type LockRecord = z.infer<typeof lockRecordSchema>;
