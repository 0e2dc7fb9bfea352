import type { Company, CompanySettings } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import {
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type InsertQueryBuilder,
  type InsertResult,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import { foreignRecord, notFound, signedOut } from '../http/errors';
import { insertMany, isAnyOf, jsonListOf, lockRows } from './dialect';
import type { CompanyTable, Database, IdentifiedTable, Row, Tables } from './schema';
import { inTransaction } from './transaction';

export type NewRow<Table extends CompanyTable> = Omit<Insertable<Tables[Table]>, 'companyKey'>;

/** Kysely cannot check a table that is only a type parameter; the methods' own signatures are exact. */
type Untyped = Kysely<Record<string, Record<string, unknown>>>;

const NOUNS: Record<IdentifiedTable, string> = {
  members: 'member',
  employees: 'employee',
  workDays: 'work day',
  corrections: 'correction',
  customers: 'customer',
  visits: 'visit',
  notes: 'note',
};

/** The database as one company sees it. Foreign keys include the company, so a join cannot leave it. */
export class CompanyDb {
  readonly #db: Database;
  readonly #untyped: Untyped;

  constructor(
    db: Database,
    readonly companyKey: number,
  ) {
    this.#db = db;
    this.#untyped = db as unknown as Untyped;
  }

  select<Table extends CompanyTable>(table: Table) {
    const query: unknown = this.#untyped.selectFrom<string>(table).where(this.#owns(table));
    return query as SelectQueryBuilder<Tables, Table, Record<never, never>>;
  }

  update<Table extends CompanyTable>(table: Table) {
    const query: unknown = this.#untyped.updateTable<string>(table).where(this.#owns(table));
    return query as UpdateQueryBuilder<Tables, Table, Table, UpdateResult>;
  }

  delete<Table extends CompanyTable>(table: Table) {
    const query: unknown = this.#untyped.deleteFrom<string>(table).where(this.#owns(table));
    return query as DeleteQueryBuilder<Tables, Table, DeleteResult>;
  }

  insert<Table extends CompanyTable>(table: Table, row: NewRow<Table>) {
    const query: unknown = this.#untyped
      .insertInto<string>(table)
      .values({ ...row, companyKey: this.companyKey });
    return query as InsertQueryBuilder<Tables, Table, InsertResult>;
  }

  /** Every row must give the same columns, null where it has no value. */
  insertMany<Table extends CompanyTable>(table: Table, rows: readonly NewRow<Table>[]) {
    const owned = rows.map((row) => ({ ...row, companyKey: this.companyKey }));
    return insertMany(this.#db, owned, (some) => this.#db.insertInto(table).values(some as never));
  }

  isAnyOf(column: string, values: readonly (string | number)[]) {
    return isAnyOf(this.#db, column, values);
  }

  jsonListOf(column: string) {
    return jsonListOf(this.#db, column);
  }

  /** The row with this id, if there is one. Another company's is refused. */
  async find<Table extends IdentifiedTable>(table: Table, id: string): Promise<Row<Table> | undefined> {
    const row = await this.#untyped
      .selectFrom<string>(table)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (row && row.companyKey !== this.companyKey) throw foreignRecord();
    return row as Row<Table> | undefined;
  }

  /** The row with this id. A missing one and another company's are refused. */
  async get<Table extends IdentifiedTable>(table: Table, id: string): Promise<Row<Table>> {
    const row = await this.find(table, id);
    if (!row) throw notFound(NOUNS[table]);
    return row;
  }

  async company(): Promise<Company> {
    const row = await this.#db
      .selectFrom('companies')
      .select(['id', 'settings', 'createdAt'])
      .where('key', '=', this.companyKey)
      .executeTakeFirstOrThrow(signedOut);
    return { id: row.id, ...(JSON.parse(row.settings) as CompanySettings), createdAt: toIso(row.createdAt) };
  }

  updateCompany() {
    return this.#db.updateTable('companies').where('key', '=', this.companyKey);
  }

  transaction<Result>(work: (db: CompanyDb) => Promise<Result>): Promise<Result> {
    return inTransaction(this.#db, (db) => work(new CompanyDb(db, this.companyKey)));
  }

  /** Makes the transaction take turns with others that check a company-wide rule, such as a limit. */
  lockCompany() {
    return lockRows(this.#db, 'companies', [this.companyKey]);
  }

  /** An employee's row stands for their days, pings and visits too. */
  lock(table: 'employees' | 'customers', ...keys: number[]) {
    return lockRows(this.#db, table, keys);
  }

  #owns(table: CompanyTable) {
    return sql<boolean>`${sql.ref(`${table}.companyKey`)} = ${this.companyKey}`;
  }
}
