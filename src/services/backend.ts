import type { CallReply, CallRequest, Refusal } from '@/domain/calls';
import type { Outline } from '@/domain/catalog';
import type { LessonContent } from '@/domain/lessonContent';
import type { EditableProfile, Profile } from '@/domain/profile';
import type { Progress } from '@/domain/progress';

export interface CatalogServer {
  /** Null when the server has never stamped one. */
  fetchRevision(): Promise<string | null>;
  fetchOutline(): Promise<Outline>;
  fetchLessonContent(lessonId: string): Promise<LessonContent>;
}

/** The server, as one account. Each call is refused unless that account exists and is signed in. */
export interface AccountServer {
  fetchProfile(): Promise<{ profile: Profile; progressSyncedAt: number }>;
  updateProfile(edits: Partial<EditableProfile>): Promise<void>;
  fetchProgressAfter(syncedAt: number): Promise<Progress[]>;
  mergeProgress(progress: Progress[]): Promise<Progress[]>;
  claimGuest(request: CallRequest<'claimGuest'>): Promise<CallReply<'claimGuest'>>;
  deleteAccount(): Promise<void>;
}

export interface SignInServer {
  requestCode(request: CallRequest<'requestCode'>): Promise<CallReply<'requestCode'>>;
  /** Checks the code and signs in to the number's account. */
  signIn(request: CallRequest<'verifyCode'>): Promise<Profile>;
  signOut(): Promise<void>;
}

/** Every call has a deadline of its own. */
export interface Backend extends CatalogServer, SignInServer {
  account(uid: string): AccountServer;
}

/** The server said no, so trying the same again will not help. */
export class RefusedError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`The server refused: ${refusal.reason}`);
    this.refusal = refusal;
  }
}

export const refusalOf = (error: unknown): Refusal | undefined =>
  error instanceof RefusedError ? error.refusal : undefined;

/** Throws any other error on. */
export const ignoreAccountGone = (error: unknown): void => {
  if (refusalOf(error)?.reason !== 'accountGone') throw error;
};
