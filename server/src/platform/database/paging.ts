import { idSchema, type Page, type PageQuery, problem } from '@receptionist/contract';
import { DynamicModule, type SelectQueryBuilder, sql } from 'kysely';
import { invalidFields } from '../errors';

const dynamic = new DynamicModule();

export interface PageKey {
  position: number;
  id: string;
}

export function writeCursor({ position, id }: PageKey): string {
  return Buffer.from(`${position}_${id}`).toString('base64url');
}

export function readCursor(cursor: string): PageKey {
  const [, position, id] =
    /^(-?\d{1,15})_(.+)$/.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!id || !idSchema.safeParse(id).success) {
    throw invalidFields({
      cursor: problem('bad_cursor', 'Use the nextCursor of the previous page.'),
    });
  }
  return { position: Number(position), id };
}

/**
 * One page, highest `column` first by default. The id breaks ties, so no row is repeated or missed.
 * The query selects both, and the table has an index that ends in (column, id).
 */
export async function pageByKey<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: { table: Table & string; column: keyof Row & string; direction?: 'asc' },
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const position = dynamic.ref(`${order.table}.${order.column}`);
  const id = dynamic.ref(`${order.table}.id`);
  const direction = order.direction ?? 'desc';
  const after = cursor ? readCursor(cursor) : undefined;
  const beyond = direction === 'desc' ? '<' : '>';
  const rest = after
    ? query.where(
        ({ refTuple }) => refTuple(position, id),
        beyond,
        sql<never>`(${after.position}, ${after.id})`,
      )
    : query;
  const rows = (await rest
    .orderBy(position, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? writeCursor({ position: Number(last[order.column]), id: last.id }) : null,
  };
}
