import { z } from 'zod';

export const MAX_CRASH_REPORT_BYTES = 8_192;
export const MAX_STACK_FRAME_COUNT = 30;

export const identifierSchema = z.string().regex(/^[A-Za-z_$][\w$.]{0,79}$/);

const stackFrameSchema = z.object({
  functionName: identifierSchema,
  line: z.int().min(0),
  column: z.int().min(0),
});
export type StackFrame = z.infer<typeof stackFrameSchema>;

/** It has no free text, because an error's message can quote a name, an address or a position. */
export const crashReportSchema = z.object({
  errorName: identifierSchema,
  frames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
  isFatal: z.boolean(),
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}(-[a-z\d.]{1,20})?$/),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
