import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Returns the schema of a file path whose parsed content is the setting's value. */
function createFileSchema<T>(
  description: string,
  parseContent: (content: Buffer) => T,
): z.ZodType<T> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`must be the path of ${description}, received ${filePath}`);
      return z.NEVER;
    }
  });
}

const privateKeyFileSchema = createFileSchema('a .p8 private key', createPrivateKey);
const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const coreSchema = z
  .object({
    SESSION_SECRET: z.string().min(32),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    SQLITE_PATH: z.string().default('gout.sqlite'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
    SCAN_DAILY_LIMIT: z.coerce.number().int().min(0).default(100),
    MODEL_PATH: z.string().optional(),
    ALLOW_TEST_PURCHASES: z.stringbool().default(false),
    OPERATOR_NAME: z.string().optional(),
    CONTACT_EMAIL: z.email().optional(),
  })
  .transform((variables) => ({
    sessionSecret: variables.SESSION_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    sqlitePath: variables.SQLITE_PATH,
    databaseUrl: variables.DATABASE_URL,
    trustedProxyCount: variables.TRUST_PROXY,
    scanDailyLimit: variables.SCAN_DAILY_LIMIT,
    modelPath: variables.MODEL_PATH,
    areTestPurchasesAllowed: variables.ALLOW_TEST_PURCHASES,
    operatorName: variables.OPERATOR_NAME,
    contactEmail: variables.CONTACT_EMAIL,
  }));

const mailSchema = z
  .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.email().optional() })
  .transform((variables) => ({ smtpUrl: variables.SMTP_URL, senderAddress: variables.MAIL_FROM }));

const appleSignInSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_SIGN_IN_TEAM_ID: z.string(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_KEY_PATH: privateKeyFileSchema,
  })
  .transform((variables) => ({
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_SIGN_IN_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: variables.APPLE_SIGN_IN_KEY_PATH,
  }));

const appStoreSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.string().regex(/^\d+$/).transform(Number),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_PATH: privateKeyFileSchema,
    APP_STORE_ROOT_CA_PATH: createFileSchema('a certificate', (file) => new X509Certificate(file)),
  })
  .transform((variables) => ({
    bundleId: variables.APPLE_BUNDLE_ID,
    appId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_KEY_PATH,
    rootCertificate: variables.APP_STORE_ROOT_CA_PATH,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_KEY_PATH: createFileSchema('a service account JSON key', (content) =>
      serviceAccountSchema.parse(JSON.parse(content.toString())),
    ),
  })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: variables.GOOGLE_PLAY_KEY_PATH.client_email,
    privateKey: variables.GOOGLE_PLAY_KEY_PATH.private_key,
  }));

export type MailSettings = z.infer<typeof mailSchema>;
export type AppleSignInSettings = z.infer<typeof appleSignInSchema>;
export type AppStoreSettings = z.infer<typeof appStoreSchema>;
export type GooglePlaySettings = z.infer<typeof googlePlaySchema>;

export interface Settings extends z.infer<typeof coreSchema> {
  appleSignIn: AppleSignInSettings | undefined;
  appStore: AppStoreSettings | undefined;
  googlePlay: GooglePlaySettings | undefined;
}

type Variables = Record<string, string | undefined>;

export function parseSettings(variables: Variables): Settings {
  return {
    ...parseVariables(coreSchema, variables),
    appleSignIn: parseOptionalGroup(appleSignInSchema, 'APPLE_SIGN_IN_', variables),
    appStore: parseOptionalGroup(appStoreSchema, 'APP_STORE_', variables),
    googlePlay: parseOptionalGroup(googlePlaySchema, 'GOOGLE_PLAY_', variables),
  };
}

export function parseMailSettings(variables: Variables): MailSettings {
  return parseVariables(mailSchema, variables);
}

/** A group is optional as a whole: one variable with `prefix` makes all of them required. */
function parseOptionalGroup<T>(
  schema: z.ZodType<T>,
  prefix: string,
  variables: Variables,
): T | undefined {
  const isUsed = Object.keys(variables).some((name) => name.startsWith(prefix) && variables[name]);
  return isUsed ? parseVariables(schema, variables) : undefined;
}

function parseVariables<T>(schema: z.ZodType<T>, variables: Variables): T {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const issueMessages = result.error.issues.map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid settings. ${issueMessages.join('; ')}`);
}
