import { z } from 'zod';

export const pinSchema = z.string().regex(/^\d{6}$/);

export const pinRequestSchema = z.object({ pin: pinSchema }).meta({ id: 'PinRequest' });

export const PIN_ERROR_CODES = ['pin_not_set', 'wrong_pin', 'pin_locked'] as const;
