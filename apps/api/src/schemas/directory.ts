import type { DirectoryPayload } from "@set-a-set/domain";
import { z } from "zod";

export const directorySchema: z.ZodType<DirectoryPayload> = z
  .custom<DirectoryPayload>()
  .meta({ type: "object" });
