import { z } from 'zod';
import { companySchema, timeZoneSchema } from './company';
import { clockTimeSchema, emailSchema, nameSchema, requiredText } from './fields';
import { LIMITS } from './limits';

const { passwordMinLength, passwordMaxLength } = LIMITS;
const TOO_LONG = `Use at most ${passwordMaxLength} characters.`;

export const newPasswordSchema = z
  .string({ error: 'Enter a password.' })
  .min(passwordMinLength, `Use at least ${passwordMinLength} characters.`)
  .max(passwordMaxLength, TOO_LONG);

const knownPasswordSchema = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .max(passwordMaxLength, TOO_LONG);

export const typedCodeSchema = requiredText(40, 'Enter the code.');

export const roleSchema = z.enum(['owner', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const themeChoiceSchema = z.enum(['light', 'dark', 'system']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

export const alertSettingsSchema = z.object({
  offline: z.boolean(),
  notStarted: z.boolean(),
  followUpsDue: z.boolean(),
  flaggedNotes: z.boolean(),
  /** Equal times mean no quiet hours. */
  quietStart: clockTimeSchema,
  quietEnd: clockTimeSchema,
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

/** A member as the rest of the company sees them. */
export const colleagueSchema = z.object({
  uid: z.string(),
  companyId: z.string(),
  role: roleSchema,
  name: z.string(),
  email: z.string(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

export const memberSchema = colleagueSchema.extend({
  theme: themeChoiceSchema,
  pushTokens: z.array(z.string()),
  alerts: alertSettingsSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema, company: companySchema });
export type Session = z.infer<typeof sessionSchema>;

export const registrationSchema = z.object({
  companyName: nameSchema,
  ownerName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const signInSchema = z.object({ email: emailSchema, password: knownPasswordSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const joiningSchema = z.object({
  code: typedCodeSchema,
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type Joining = z.infer<typeof joiningSchema>;

export const forgottenPasswordSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  token: requiredText(200, 'Open the link from the email again.'),
  newPassword: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: knownPasswordSchema,
  newPassword: newPasswordSchema,
});

export const accountChangesSchema = z
  .object({ name: nameSchema, theme: themeChoiceSchema, alerts: alertSettingsSchema.partial() })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const emailChangeSchema = z.object({ email: emailSchema, password: knownPasswordSchema });

export const accountDeletionSchema = z.object({ password: knownPasswordSchema });

export const roleChangeSchema = z.object({ role: roleSchema });

export const pushTokenSchema = z.object({ pushToken: requiredText(200, 'Give a push token.') });
