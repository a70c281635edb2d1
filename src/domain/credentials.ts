import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../config/limits';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email');

const passwordSchema = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  acceptsTerms: z.boolean().refine(Boolean, 'terms_not_accepted'),
});

export const passwordResetSchema = z.object({ email: emailSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const deletionConfirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'confirmation_mismatch'),
});
