import { z } from 'zod';

import { instantSchema, uuidSchema } from '../../validation.js';

const phoneSchema = z.string().max(200).meta({ description: 'A mobile number in E.164.' });

const codePurposeSchema = z.enum(['sign_in', 'referral', 'account_deletion']);

export const verificationCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({
  phone: phoneSchema,
  purpose: codePurposeSchema.default('sign_in'),
});

export const verifyRequestSchema = z.object({
  phone: phoneSchema,
  code: verificationCodeSchema,
  purpose: codePurposeSchema.exclude(['account_deletion']).default('sign_in'),
});

const userSchema = z
  .object({ id: uuidSchema, phone: phoneSchema, createdAt: instantSchema })
  .meta({ id: 'User' });

export const signInResponseSchema = z
  .object({
    token: z.string(),
    isNew: z.boolean().meta({ description: 'True when this call created the account.' }),
    user: userSchema,
    epoch: uuidSchema.meta({ description: 'Common to all accounts; changes when a backup is restored.' }),
    serverTime: instantSchema,
  })
  .meta({ id: 'SignInResponse' });

export type CodePurpose = z.infer<typeof codePurposeSchema>;
export type User = z.infer<typeof userSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
