import type { Role } from '@heartnote/domain/contracts/account';
import type { NoticeSubject } from '@heartnote/domain/contracts/notices';
import type { StockRequest } from '@heartnote/domain/contracts/requests';
import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import type { CancelReason, HoldStatus } from '@heartnote/domain/holds';
import type { MovementReason } from '@heartnote/domain/stock';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

/** Read as ISO 8601 text; written as that or as a Date. */
type Time = ColumnType<string, Date | string, Date | string>;

interface Stores {
  id: Generated<string>;
  seq: Generated<number>;
  name: string;
  address: string;
  phone: string;
  hours: string;
  currency: string;
  timezone: string;
  lat: number;
  lng: number;
  radiusM: Generated<number>;
  staffCanSell: Generated<boolean>;
  catalogueVersion: Generated<string>;
}

interface Users {
  id: Generated<string>;
  phone: string | null;
  name: string;
  role: Generated<Role>;
  storeId: string | null;
  formerStoreId: string | null;
  leftTeamAt: Time | null;
  unclaimed: Generated<boolean>;
  createdAt: Time;
}

interface Sessions {
  id: Generated<string>;
  userId: string;
  refreshTokenHash: string;
  clockTokenHash: string | null;
  biometricEnabled: Generated<boolean>;
  expiresAt: Time;
}

interface SignInAttempts {
  phoneHash: string;
  codeHash: string | null;
  sentAt: Time | null;
  wrongEntries: Generated<number>;
  lockedUntil: Time | null;
}

interface Allowances {
  key: string;
  used: number;
  resetAt: Time;
}

interface Notices {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string;
  title: string;
  body: string;
  subject: NoticeSubject;
  subjectId: string | null;
  quotedUserId: string | null;
  createdAt: Time;
  readAt: Time | null;
  pushDueAt: Time | null;
  pushAttempts: Generated<number>;
}

interface Products {
  id: Generated<string>;
  storeId: string;
  barcode: string | null;
  name: string;
  house: string;
  sizeMl: number | null;
  price: string;
  family: Generated<string>;
  notesTop: Generated<string[]>;
  notesHeart: Generated<string[]>;
  notesBase: Generated<string[]>;
  description: Generated<string>;
  archived: Generated<boolean>;
  // Only moveStock writes these three.
  onHand: ColumnType<number, never, never>;
  reserved: ColumnType<number, never, never>;
  version: ColumnType<number, never, never>;
  updatedAt: Time;
}

interface Reservations {
  id: Generated<string>;
  userId: string | null;
  storeId: string;
  productId: string;
  qty: number;
  unitPrice: string;
  code: string;
  status: Generated<HoldStatus>;
  createdAt: Time;
  readyAt: Time | null;
  holdUntil: Time | null;
  remindAt: Time | null;
  closedAt: Time | null;
  closedSeq: number | null;
  collectedQty: number | null;
  cancelReason: CancelReason | null;
  putBackQty: Generated<number>;
}

interface StockMovements {
  id: Generated<number>;
  clientId: string | null;
  productId: string;
  reason: MovementReason;
  onHandChange: number;
  reservedChange: number;
  actorId: string | null;
  reservationId: string | null;
  at: Time;
}

interface StockRequests {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string;
  storeId: string;
  productId: string;
  note: string | null;
  status: Generated<StockRequest['status']>;
  createdAt: Time;
  toldAt: Time | null;
}

interface CountPreviews {
  storeId: string;
  fileHash: string;
  onHand: JSONColumnType<[productId: string, onHand: number][]>;
  createdAt: Time;
}

interface Shifts {
  id: Generated<string>;
  storeId: string;
  staffId: string;
  start: Time;
  end: Time;
  published: Generated<boolean>;
}

interface SwapOffers {
  id: Generated<string>;
  storeId: string;
  fromShiftId: string;
  toShiftId: string;
  fromShift: JSONColumnType<SwapOffer['fromShift']>;
  toShift: JSONColumnType<SwapOffer['toShift']>;
  fromStaffId: string;
  toStaffId: string;
  status: Generated<SwapOffer['status']>;
  createdAt: Time;
  lapsesAt: Time;
}

interface TimeEntries extends Omit<TimeEntry, 'id' | 'staffName' | 'at' | 'review'> {
  id: Generated<string>;
  seq: Generated<number>;
  at: Time;
  review: JSONColumnType<TimeEntry['review'], string | null>;
  checkAt: Time | null;
}

interface ChatMessages {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string | null;
  deviceId: string | null;
  storeId: string;
  role: 'user' | 'assistant';
  text: string;
  productIds: string[];
  replyTo: string | null;
  reported: Generated<boolean>;
  createdAt: Time;
}

interface StaffMessages {
  id: Generated<string>;
  seq: Generated<number>;
  storeId: string;
  threadId: string;
  senderId: string;
  text: string;
  at: Time;
  readAt: Time | null;
}

interface Guidelines {
  id: Generated<string>;
  storeId: string;
  title: string;
  body: string;
  updatedAt: Time;
}

export interface Tables {
  stores: Stores;
  users: Users;
  sessions: Sessions;
  signInAttempts: SignInAttempts;
  allowances: Allowances;
  notices: Notices;
  products: Products;
  reservations: Reservations;
  stockMovements: StockMovements;
  stockRequests: StockRequests;
  countPreviews: CountPreviews;
  shifts: Shifts;
  swapOffers: SwapOffers;
  timeEntries: TimeEntries;
  chatMessages: ChatMessages;
  staffMessages: StaffMessages;
  guidelines: Guidelines;
}
