export const tableNames = async (db) => (await db.introspection.getTables()).map(({ name }) => name);

/** Gives a function that reads every row as sorted text: of all companies, or of those whose key passes a test. */
export async function rowReader(db) {
  // Attempts belong to no company, and a refused request is meant to add to them.
  const names = (await tableNames(db)).filter((name) => name !== 'attempts');
  return async (comparison = '>', companyKey = 0) => {
    const read = async (name) => {
      const column = name === 'companies' ? 'key' : 'companyKey';
      const rows = await db.selectFrom(name).selectAll().where(column, comparison, companyKey).execute();
      return rows.map((row) => `${name} ${JSON.stringify(row)}`);
    };
    return (await Promise.all(names.map(read))).flat().sort();
  };
}
