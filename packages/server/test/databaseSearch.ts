/** Returns the tables, in any schema of the application, that have a row containing `text`. */
export async function findTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0 LIMIT 1`,
      [text]
    );
    if (rowCount > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
