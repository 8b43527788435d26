import type { Insertable, NotNull } from 'kysely';
import type { Database } from '../../database/connection';
import type { CardMachines, CardMachineStatus } from '../../database/schema.generated';
import type { MachineDetails } from '../../processor/machines';
import type { CardMachine } from './schemas';

export interface CardMachineKey {
  merchantId: string;
  cardMachineId: string;
}

/** A check constraint guarantees these columns for a paired machine. */
interface PairedColumns {
  model: NotNull;
  serialNumber: NotNull;
}

export async function insertCardMachine(
  database: Database,
  machine: Omit<Insertable<CardMachines>, 'status'>,
): Promise<void> {
  await database
    .insertInto('cardMachines')
    .values({ ...machine, status: 'pairing' })
    .execute();
}

export function markCardMachinePaired(
  database: Database,
  cardMachineId: string,
  details: MachineDetails,
): Promise<CardMachine> {
  return database
    .updateTable('cardMachines')
    .set({ ...details, status: 'paired' })
    .where(({ and }) => and({ id: cardMachineId, status: 'pairing' }))
    .returningAll()
    .$narrowType<PairedColumns>()
    .executeTakeFirstOrThrow();
}

export async function setCardMachineStatus(
  database: Database,
  cardMachineId: string,
  status: CardMachineStatus,
): Promise<void> {
  await database
    .updateTable('cardMachines')
    .set({ status })
    .where('id', '=', cardMachineId)
    .execute();
}

/** A job unpairs the machines at the processor within a minute of the commit. */
export async function removeAllCardMachines(database: Database, merchantId: string): Promise<void> {
  await database
    .updateTable('cardMachines')
    .set({ status: 'removing' })
    .where(({ and }) => and({ merchantId, status: 'paired' }))
    .execute();
}

export function listCardMachines(database: Database, merchantId: string): Promise<CardMachine[]> {
  return database
    .selectFrom('cardMachines')
    .selectAll()
    .where(({ and }) => and({ merchantId, status: 'paired' }))
    .orderBy('id')
    .$narrowType<PairedColumns>()
    .execute();
}

export function findPairedCardMachine(
  database: Database,
  { merchantId, cardMachineId }: CardMachineKey,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('cardMachines')
    .select('id')
    .where(({ and }) => and({ id: cardMachineId, merchantId, status: 'paired' }))
    .executeTakeFirst();
}

/** Includes a removed machine, whose last sale may be reported after its removal. */
export function findCardMachineOwner(
  database: Database,
  cardMachineId: string,
): Promise<{ merchantId: string } | undefined> {
  return database
    .selectFrom('cardMachines')
    .select('merchantId')
    .where('id', '=', cardMachineId)
    .executeTakeFirst();
}

export function renameCardMachine(
  database: Database,
  { merchantId, cardMachineId }: CardMachineKey,
  name: string,
): Promise<CardMachine | undefined> {
  return database
    .updateTable('cardMachines')
    .set({ name })
    .where(({ and }) => and({ id: cardMachineId, merchantId, status: 'paired' }))
    .returningAll()
    .$narrowType<PairedColumns>()
    .executeTakeFirst();
}

/** Marks the pairings that were left unfinished before `cutoff`, and lists every machine to remove. */
export async function claimRemovableMachineIds(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  const rows = await database
    .updateTable('cardMachines')
    .set({ status: 'removing' })
    .where('status', 'in', ['pairing', 'removing'])
    .where(({ eb }) => eb('status', '=', 'removing').or('createdAt', '<=', cutoff))
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}
