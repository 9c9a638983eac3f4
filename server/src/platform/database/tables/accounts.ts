import type { Business, Language, Member, PushPlatform } from '@receptionist/contract';
import type { Generated, Selectable } from 'kysely';
import type { Owned } from './columns';

export interface AccountTables {
  users: {
    id: string;
    /** Both null for someone who signs in only through a provider. */
    email: string | null;
    passwordHash: string | null;
    name: string;
    createdAt: number;
  };
  /** One sign-in on one device. */
  sessions: {
    id: string;
    userId: string;
    /** The number of the newest refresh token that has been used. */
    generation: number;
    refreshedAt: number;
    pushToken: string | null;
    pushPlatform: PushPlatform | null;
  };
  businesses: {
    id: string;
    name: string;
    timeZone: string;
    region: string | null;
    mobileE164: string;
    mobileVerified: Generated<boolean>;
    lastVerifiedE164: string | null;
    fallbackE164: string | null;
    receptionistE164: string | null;
    status: Business['status'];
    language: Language;
    bookingEnabled: Generated<boolean>;
    slotMinutes: Generated<number>;
    hoursSavedAt: number | null;
    firstLiveAt: number | null;
    createdAt: number;
    deletedAt: number | null;
  };
  members: Owned & {
    id: string;
    userId: string;
    role: Member['role'];
    /** Null follows the business's language. */
    language: Language | null;
    notifyCalls: Generated<boolean>;
    notifyMessages: Generated<boolean>;
    notifyTickets: Generated<boolean>;
    createdAt: number;
  };
  invites: Owned & {
    id: string;
    codeDigest: string;
    isUsed: Generated<boolean>;
    expiresAt: number;
  };
}

export type BusinessRow = Selectable<AccountTables['businesses']>;
