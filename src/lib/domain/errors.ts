import { LIMITS } from '@/lib/schemas/limits';
import { PLANS } from './plans';

const FREE_LIMITS = PLANS.free.limits;

/** The user-facing text for each error code. A field's own messages are in its schema. */
const ERROR_MESSAGES = {
  unknown: 'Something went wrong. Try again.',
  unreachable: "Heartwood can't be reached. Check your connection and try again.",
  'no-access': "You don't have access to this, or it no longer exists.",
  'invalid-input': "That couldn't be saved because part of it isn't valid.",
  'device-full':
    "This device has no space left, so that wasn't saved. Free some space and try again.",

  'copy-failed': "That couldn't be copied. Select the text and copy it by hand.",
  'draft-open-elsewhere': 'This moment is being edited in another tab. Finish there first.',

  'signed-out': 'Your session has ended. Sign in again.',
  'wrong-credentials': 'That email or password is not right.',
  'invalid-email': 'Enter an email address, like name@example.com.',
  'email-in-use': 'That email already has an account. Sign in instead.',
  'email-has-other-sign-in':
    'That email already has an account. Sign in the way you did the first time.',
  'wrong-account': 'That is a different account. Use the one you are signed in with.',
  'weak-password': `Use a password of at least ${LIMITS.passwordMinLength} characters.`,
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'account-disabled': 'This account has been turned off.',
  'account-deleted': 'This account has been deleted.',
  'recent-sign-in-required': 'Sign in again to confirm that it is you.',
  'provider-failed': "That sign-in didn't finish. Try again.",
  'popup-blocked':
    'Your browser blocked the sign-in window. Allow pop-ups for Heartwood and try again.',

  'referral-unknown': "We don't know that referral code. Correct it or leave it empty.",
  'referral-own': "You can't use your own referral code.",
  'referral-too-late': 'A referral code can only be used once, at sign-up.',

  'fixation-limit': `The Free plan includes ${FREE_LIMITS.fixations} fixations. Delete one or upgrade to add more.`,
  'log-type-limit': `The Free plan includes ${FREE_LIMITS.logTypes} log types per fixation. Remove one or upgrade.`,
  'people-limit': `The Free plan includes ${FREE_LIMITS.people} people per fixation. Remove someone or upgrade.`,
  'storage-limit': 'This would pass your storage. Remove some photos or videos, or upgrade.',
  'over-limit': 'You are over a limit of your plan, so nothing new can be added for now.',
  'invite-limit': `A fixation can have ${LIMITS.openInvitesPerFixation} open invites. Revoke one first.`,
  'log-types-too-large': 'These log types take more than 200 kB. Remove some options or items.',
  'name-mismatch': "That doesn't match the fixation's name.",
  archived: 'This fixation is archived, so it is read-only.',
  'viewer-cannot-log': "You are a viewer in this fixation, so you can't log moments in it.",
  'removed-from-fixation': 'You no longer have access to this fixation.',

  'moment-empty': 'Add something to this moment before saving.',
  'moment-in-future': "A moment can't be dated in the future.",
  'moment-too-old': 'Enter the year with four digits, from 1800 on.',
  'moment-too-large': 'This moment holds more than 200 kB of text. Shorten it or split it in two.',
  'moment-deleted': 'This moment was deleted. Your version is kept here.',
  'moment-conflict': 'This moment was changed on another device. Choose which version to keep.',
  'too-many-media': `A moment can hold ${LIMITS.mediaPerMoment} photos and videos.`,
  'too-many-tags': `A moment can have ${LIMITS.tagsPerMoment} tags.`,
  'tag-too-long': `A tag can have up to ${LIMITS.tagLength} characters.`,
  'too-many-list-items': `A moment can hold ${LIMITS.listItemsPerMoment} checklist items or flashcards.`,
  'comment-too-long': `A comment can have up to ${LIMITS.commentLength} characters.`,
  'message-too-long': `A message can have up to ${LIMITS.messageLength} characters.`,

  'file-empty': 'That file is empty.',
  'file-unsupported': "That file isn't a photo or video that Heartwood can read.",
  'file-missing': 'A photo or video is no longer on this device. Remove it and add it again.',
  'file-not-added': "A photo or video wasn't added. Check it, then save again.",
  'photo-only': 'Choose a photo here, not a video.',
  'photo-damaged': 'That photo is cut off or damaged.',
  'photo-too-large': 'A photo can be up to 100 MB.',
  'video-damaged': "That video is damaged, or this device can't play it.",
  'video-too-large': 'A video can be up to 1 GB.',
  'video-too-long': 'A video can be up to 3 minutes long.',
  'playback-failed': "This video didn't load, or this device can't play its format.",
  'upload-failed': "The upload didn't finish.",

  'media-unavailable': "Photos and videos aren't available in this build.",
  'purchases-unavailable': "Purchases aren't available in this build.",
  'push-unavailable': "Notifications aren't available in this build.",
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** A failure with a code that has user-facing text. `message` is for logs only. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

const CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/missing-password': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-has-other-sign-in',
  'auth/user-mismatch': 'wrong-account',
  'auth/weak-password': 'weak-password',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'signed-out',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'permission-denied': 'no-access',
  unauthenticated: 'signed-out',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'signed-out',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports a failed fetch as `internal`. Server faults carry `details.code`.
  'functions/internal': 'unreachable',
};

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  const { code, details } = (error ?? {}) as { code?: string; details?: { code?: string } };
  if (isErrorCode(details?.code)) return details.code;
  return CODES_BY_FIREBASE_CODE[code ?? ''] ?? 'unknown';
}

export function describeErrorCode(code: ErrorCode): string {
  return ERROR_MESSAGES[code];
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
