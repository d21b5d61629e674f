import { z } from 'zod';

const secretSchema = z.string().min(32);

const configSchema = z
  .object({
    DATABASE_URL: z.string().min(1),
    STORAGE_DIRECTORY: z.string().min(1),
    TOKEN_SECRET: secretSchema,
    PIN_SECRET: secretSchema,
    ENCRYPTION_SECRET: secretSchema,
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    K12_ALLOWED_HOSTS: z.string().default(''),
    LLM_BASE_URL: z.url().optional(),
    LLM_MODEL: z.string().optional(),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    storageDirectory: environment.STORAGE_DIRECTORY,
    tokenSecret: environment.TOKEN_SECRET,
    pinSecret: environment.PIN_SECRET,
    encryptionSecret: environment.ENCRYPTION_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    processRole: environment.PROCESS_ROLE,
    logLevel: environment.LOG_LEVEL,
    k12AllowedHosts: environment.K12_ALLOWED_HOSTS.split(/[\s,]+/).filter(Boolean),
    llmBaseUrl: environment.LLM_BASE_URL,
    llmModel: environment.LLM_MODEL,
    analysisTimeoutMs: 60_000,
    runsScheduledJobs: true,
  }));

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid environment variables (see docs/deployment.md):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
