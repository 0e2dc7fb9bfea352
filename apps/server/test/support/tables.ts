import { sql } from 'kysely';

/** Attempts belong to no company, and a refused request is meant to add to them. */
const companyTables = async (db) =>
  (await db.introspection.getTables()).filter(({ name }) => name !== 'attempts');

export const tableNames = async (db) => (await companyTables(db)).map(({ name }) => name);

/** Gives a function that reads every row as sorted text: of all companies, or of those whose key passes a test. */
export async function rowReader(db) {
  const selects = (await companyTables(db)).map(({ name, columns }) => {
    const cells = columns.map((column) => `coalesce(cast("${column.name}" as text), 'null')`);
    const owner = name === 'companies' ? 'key' : '"companyKey"';
    return `select '${name} ' || ${cells.join(" || ',' || ")} as line from "${name}" where ${owner}`;
  });
  return async (comparison = '>', companyKey = 0) => {
    const query = selects.map((select) => `${select} ${comparison} ${companyKey}`).join(' union all ');
    return (await sql.raw(query).execute(db)).rows.map(({ line }) => line).sort();
  };
}
