import { z } from 'zod';

/** A fault that the operator can mend, told in one line. */
export class SetupError extends Error {}

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const number = (min: number, max: number, whole = true) => {
  const error = `must be a ${whole ? 'whole ' : ''}number from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .refine((value) => value >= min && value <= max && (!whole || Number.isInteger(value)), error);
};

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));
const namesProxies = (setting: string) =>
  /^(true|false|\d+)$/.test(setting) ||
  setting.split(',').every((part) => proxyAddress.safeParse(part.trim()).success);

/** A server that only its own machine can reach knows its address. */
const isLocalOnly = ({ HOST, TRUST_PROXY = 'false' }: { HOST: string; TRUST_PROXY?: string }) =>
  ['127.0.0.1', '::1', 'localhost'].includes(HOST) && TRUST_PROXY === 'false';

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    /** 0 takes any free port. */
    PORT: number(0, 65_535).default(8080),
    /** The folder of the SQLite file. `:memory:` keeps nothing. */
    DATA_DIR: z.string().default('./data'),
    /** Use PostgreSQL in place of SQLite. */
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
      .optional(),
    /** The folder of the app's browser build. */
    APP_DIR: z.string().optional(),
    /** PEM files, to serve HTTPS directly. */
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    /** Whose X-Forwarded headers to believe: `true` for the nearest proxy, a count of proxies, or their addresses. */
    TRUST_PROXY: z
      .string()
      .refine(namesProxies, 'must be true, a count of proxies, or addresses such as 10.0.0.0/8')
      .optional(),
    /** Where people reach the server. Links in mail are built from it. */
    PUBLIC_URL: address(/^https?$/, 'https://team.example.com'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    /** The sender of mail. Unless set, SMTP_URL's user if that is an email, or else no-reply at PUBLIC_URL's host. */
    MAIL_FROM: z
      .string()
      .trim()
      .regex(
        /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
        'must be a sender such as Acme <team@example.com>',
      )
      .optional(),
    /** A Nominatim-compatible server. */
    GEOCODER_URL: address(/^https?$/, 'https://geocoder.example.com'),
    /** Tiles for the browser's map. */
    MAP_TILES_URL: address(/^https?$/, 'https://tiles.example.com/{z}/{x}/{y}.png'),
    /** The credit that the tiles' licence asks for, shown on the map as plain text. */
    MAP_TILES_CREDIT: z.string().trim().optional(),
    /** How old a device's data may be, in days. */
    LATE_DATA_DAYS: number(1, 10_000).default(14),
    /** Multiplies every limit on attempts. */
    RATE_LIMIT_SCALE: number(0.1, 1_000_000, false).default(1),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine(({ SMTP_URL, PUBLIC_URL, ...rest }) => !SMTP_URL || PUBLIC_URL || isLocalOnly(rest), {
    path: ['PUBLIC_URL'],
    error:
      'must be set with SMTP_URL, such as https://team.example.com, since links in mail are built from it',
  });

export type Config = z.infer<typeof settingsSchema>;

export const IN_MEMORY = ':memory:';

/** A blank setting counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new SetupError(
    `${error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; ')}.`,
  );
}
