import { z } from 'zod';
import { plainDigits } from '../text/typedNumber';
import { failsAs } from './fieldMessages';
import { calendarDateSchema, instantSchema } from './primitives';

const emailSchema = z
  .string(failsAs('email'))
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  // Looser than RFC 5322: Japanese carriers issued addresses with doubled and trailing dots.
  .regex(/^[\x21-\x3f\x41-\x7e]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/);

const newPasswordSchema = z.string(failsAs('password')).min(8).max(128);

const nicknameSchema = z
  .string(failsAs('nickname'))
  .trim()
  .max(30)
  .regex(/^\P{Cc}+$/u);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  nickname: nicknameSchema,
  birthday: z.iso.date(failsAs('birthday')),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string(failsAs('passwordMissing')).min(1).max(128, failsAs('password')),
});
export type SignIn = z.infer<typeof signInSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string(failsAs('resetCode'))
    .overwrite(plainDigits)
    .regex(/^\d{8}$/),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

/** Strict, so that an attempt to change the birthday is refused and not ignored. */
export const profileChangeSchema = z.strictObject({ nickname: nicknameSchema });
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Null forgets the token. */
export const pushTokenSchema = z.object({
  token: z
    .string()
    .max(4096)
    .regex(/^\P{Cc}+$/u)
    .nullable(),
});

export const memberSchema = z.object({
  /** 12 digits, the last a check digit. It is the member code too. */
  id: z.string().regex(/^\d{12}$/),
  email: z.string(),
  nickname: z.string(),
  birthday: calendarDateSchema,
  registeredAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** The reply to a sign-up, a sign-in and a password reset. */
export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;
