import type { ExportFile } from '@/lib/device/exportStorage.types';
import type { CollectionName } from '@/lib/schemas/collections';
import type { Comment } from '@/lib/schemas/comment';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Highlight } from '@/lib/schemas/highlight';
import type { Media } from '@/lib/schemas/media';
import type { FormerMember, Membership } from '@/lib/schemas/membership';
import type { Message } from '@/lib/schemas/message';
import type { Moment } from '@/lib/schemas/moment';
import type { Reaction } from '@/lib/schemas/reaction';
import type { Review } from '@/lib/schemas/review';
import type { Tree } from '@/lib/schemas/tree';
import type { User } from '@/lib/schemas/user';

/** `id` is a fixation id or a user id. */
export interface ExportScope {
  kind: 'fixation' | 'account';
  id: string;
}

export interface AccountDocuments {
  user: User;
  tree: Tree | null;
  highlights: Highlight[];
  reviews: Review[];
  /** The files of the avatar. */
  media: Media[];
  fixations: Fixation[];
}

export interface FixationDocuments {
  fixation: Fixation;
  members: Membership[];
  formerMembers: FormerMember[];
  moments: Moment[];
  reactions: Reaction[];
  comments: Comment[];
  messages: Message[];
  media: Media[];
}

/** Called after each page of a query. It stops the read by throwing. */
export type PageListener = (collectionName: CollectionName, documentCount: number) => void;

export interface ExportSource {
  fetchAccount(userId: string, onPage: PageListener): Promise<AccountDocuments>;
  fetchFixation(fixationId: string, onPage: PageListener): Promise<FixationDocuments>;
}

export interface ExportServices {
  source: ExportSource;
  getMediaUrl(fileId: string): Promise<string>;
  createFile(): Promise<ExportFile>;
}

/** `fraction` runs from 0 to 1 within each stage. */
export type ExportProgress =
  | { stage: 'documents'; fraction: number; momentCount: number }
  | { stage: 'media'; fraction: number; totalBytes: number };

export interface BuildOptions {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export type BuildContext = ExportServices & BuildOptions;

/** A stored file and its position in the archive. */
export interface MediaEntry {
  id: string;
  path: string;
  /** Null when the file has no `media` document, and so cannot be fetched. */
  bytes: number | null;
  /** Names the file for the user. */
  description: string;
}

export type MissingReason = 'not-found' | 'unreachable' | 'download-failed' | 'media-unavailable';

export interface MissingFile extends Omit<MediaEntry, 'bytes'> {
  reason: MissingReason;
}

export interface FixationListing {
  id: string;
  name: string;
  directory: string;
  momentCount: number;
}

/** `content` is lazy, so that a large document is never one string. */
export interface TextFile {
  path: string;
  content: Iterable<string>;
}
