import { instantSchema, nameSchema } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';

test.each(['a', '旅', '🌳'])('nameSchema counts %s as one character', (character) => {
  expect(nameSchema.safeParse(character.repeat(LIMITS.nameLength)).success).toBe(true);
  expect(nameSchema.safeParse(character.repeat(LIMITS.nameLength + 1)).success).toBe(false);
});

test.each([Infinity, NaN])('instantSchema rejects %d', (value) => {
  expect(instantSchema.safeParse(value).success).toBe(false);
});
