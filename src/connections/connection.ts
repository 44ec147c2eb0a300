import { z } from 'zod';

export const DEFAULT_DATABASE_PORT = 3306;
export const DEFAULT_SSH_PORT = 22;
export const MAX_NAME_LENGTH = 60;

export const ENGINES = ['mysql', 'mariadb'] as const;

export const CONNECTION_COLORS = [
  'blue',
  'green',
  'orange',
  'red',
  'purple',
] as const;

const sshSettingsSchema = z.object({
  enabled: z.boolean(),
  host: z.string(),
  port: z.number(),
  username: z.string(),
  authType: z.enum(['password', 'key']),
  password: z.string().optional(),
  privateKey: z.string().optional(),
  passphrase: z.string().optional(),
  hostKey: z
    .object({
      algorithm: z.string(),
      fingerprint: z.string(),
      trustedAt: z.string(),
    })
    .optional(),
});

const tlsTrustSchema = z.object({
  /** PEM certificates that the user added. */
  ca: z.string().optional(),
  pinnedFingerprint: z.string().optional(),
  /** True once the chain has verified. An unknown issuer then blocks instead of offering a pin. */
  hasVerified: z.boolean().optional(),
});

/** A saved connection, as the keystore holds it. */
export const connectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  engine: z.enum(ENGINES),
  host: z.string(),
  port: z.number(),
  username: z.string(),
  password: z.string(),
  database: z.string().optional(),
  useTls: z.boolean(),
  tlsTrust: tlsTrustSchema,
  ssh: sshSettingsSchema,
  isReadOnly: z.boolean(),
  color: z.enum(CONNECTION_COLORS),
  createdAt: z.string(),
});

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionColor = Connection['color'];
