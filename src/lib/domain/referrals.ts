/** Omits 0, O, 1, I and L, which are easy to confuse when a code is read aloud or retyped. */
export const REFERRAL_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const REFERRAL_CODE_LENGTH = 8;

export function normalizeReferralCode(text: string): string {
  return text.normalize('NFKC').replace(/\s|-/g, '').toUpperCase();
}
