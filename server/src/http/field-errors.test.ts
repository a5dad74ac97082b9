import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { getFieldErrors } from './field-errors.ts';

describe('getFieldErrors', () => {
  it.each([
    { input: null, schema: z.enum(['izumo']), expected: 'This field is required.' },
    { input: '', schema: z.number(), expected: 'This field is required.' },
    { input: ' ', schema: z.string().trim().min(1), expected: 'This field is required.' },
    { input: 'tokyo', schema: z.enum(['izumo']), expected: 'This value is not valid.' },
    { input: 91, schema: z.number().max(90), expected: 'Enter 90 or less.' },
    { input: ['a'], schema: z.array(z.string()).min(2), expected: 'Add at least 2.' },
    {
      input: '',
      schema: z.string().refine(() => false, { params: { message: { en: 'Custom.' } } }),
      expected: 'Custom.',
    },
  ])('maps the invalid input $input to $expected', ({ input, schema, expected }) => {
    const { error } = z.object({ spot: z.object({ field: schema }) }).safeParse({ spot: { field: input } });

    const fieldErrors = getFieldErrors(error as z.ZodError);

    expect(fieldErrors).toMatchObject({ 'spot.field': { en: expected } });
  });
});
