import { z } from 'zod';

export type Environment = Record<string, string | undefined>;
export type Values<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;

/** Reads groups of environment variables and collects the problems of all groups. */
export interface EnvironmentReader {
  /** The result is valid only if `assertValid` does not throw. */
  readRequired: <Shape extends z.ZodRawShape>(shape: Shape) => Values<Shape>;
  /** Reads `prefix` + each key of `shape`. Returns `undefined` if none of them is set. */
  readOptional: <Shape extends z.ZodRawShape>(
    shape: Shape,
    prefix?: string,
  ) => Values<Shape> | undefined;
  /** Throws an error that names each missing or invalid variable. */
  assertValid: () => void;
}

export function createEnvironmentReader(environment: Environment): EnvironmentReader {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const problems: string[] = [];

  function readRequired<Shape extends z.ZodRawShape>(shape: Shape, prefix = ''): Values<Shape> {
    const entries = Object.keys(shape).map((key) => [key, variables[prefix + key]]);
    const { data, error } = z.object(shape).safeParse(Object.fromEntries(entries));
    for (const issue of error?.issues ?? []) {
      const name = prefix + String(issue.path[0]);
      problems.push(`${name}: ${name in variables ? issue.message : 'Missing'}`);
    }
    return data as Values<Shape>;
  }

  return {
    readRequired,
    readOptional: (shape, prefix = '') =>
      Object.keys(shape).some((key) => prefix + key in variables)
        ? readRequired(shape, prefix)
        : undefined,
    assertValid() {
      if (problems.length > 0) throw new Error(['Invalid environment:', ...problems].join('\n  '));
    },
  };
}
