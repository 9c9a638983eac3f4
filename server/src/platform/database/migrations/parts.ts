import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';
import type { Engine } from '../engine';

/** A released step is never edited: stored data is changed by adding another. */
export type MigrationStep = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

export function required(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

export function primaryKey(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().primaryKey();
}

export function startsAs(value: string | number | boolean): typeof required {
  return (column) => column.notNull().defaultTo(value);
}

/** A required link to a row whose deletion takes this row with it. */
export function belongsTo(target: string): typeof required {
  return (column) => column.notNull().references(target).onDelete('cascade');
}

/** A table whose rows belong to a business and go when it goes. */
export function createOwnedTable(
  db: Kysely<unknown>,
  name: string,
): CreateTableBuilder<string, 'businessId'> {
  return db.schema.createTable(name).addColumn('businessId', 'text', belongsTo('businesses.id'));
}

export function addIndex(db: Kysely<unknown>, table: string, columns: string[]): Promise<void> {
  return db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
