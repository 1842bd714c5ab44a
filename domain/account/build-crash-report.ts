import {
  type CrashReport,
  identifierSchema,
  MAX_STACK_FRAME_COUNT,
  type StackFrame,
} from '../schemas/crash-report';

/** Matches "at name (file:line:column)" and "at file:line:column", as Hermes and V8 write them. */
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?(\S+) \()?.*:(\d+):(\d+)\)?$/;

function parseStackFrames(stack: string): StackFrame[] {
  return stack.split('\n').flatMap((stackLine) => {
    const match = FRAME_PATTERN.exec(stackLine);
    if (!match) return [];
    const functionName = identifierSchema.catch('anonymous').parse(match[1]);
    return { functionName, line: Number(match[2]), column: Number(match[3]) };
  });
}

export function buildCrashReport(
  error: unknown,
  isFatal: boolean,
  appVersion: string,
  operationName?: string,
): CrashReport {
  const { name, stack = '' } = error instanceof Error ? error : { name: 'NonError' };
  return {
    errorName: identifierSchema
      .catch('Error')
      .parse(operationName ? `${operationName}.${name}` : name),
    frames: parseStackFrames(stack).slice(0, MAX_STACK_FRAME_COUNT),
    isFatal,
    appVersion,
  };
}
