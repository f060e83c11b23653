/** Syntax and functions that SQLite added after 3.9, or that Android's build omits. */
const UNSUPPORTED_SYNTAX = {
  upsert: /\bON CONFLICT\b[^]*\bDO\b/i,
  returning: /\bRETURNING\b/i,
  'window function': /\bOVER\b/i,
  'aggregate filter': /\bFILTER\s*\(/i,
  'null ordering': /\bNULLS (FIRST|LAST)\b/i,
  'boolean literal': /\b(TRUE|FALSE)\b/i,
  'row value': /\b(WHERE|AND|OR|ON|SET)\s*\(\s*[\w.]+\s*,/i,
  'update from': /^\s*UPDATE\b[^(]*\bFROM\b/i,
  'column change': /\b(RENAME|DROP) COLUMN\b/i,
  'table option': /\b(STRICT|GENERATED ALWAYS|MATERIALIZED)\b/i,
  'outer join': /\b(RIGHT|FULL)( OUTER)? JOIN\b/i,
  'distinct comparison': /\bIS( NOT)? DISTINCT FROM\b/i,
  JSON1: /\bjsonb?(_\w+)?\s*\(|->/i,
  'newer function': /\b(iif|unixepoch|format|concat|concat_ws|string_agg|floor|ceil|sign|pragma_\w+)\s*\(/i,
};

export const findSqlIncompatibility = (sql, params = []) => {
  const code = sql.replace(/'[^']*'/g, "''");
  const variableCount = code.split('?').length - 1;
  if (variableCount > 999) return 'more than 999 variables';
  if (variableCount !== params.length) return 'variable count differs from params';
  if (!/^\s*[A-Z]+\s/.test(code)) return 'no leading keyword';
  return Object.keys(UNSUPPORTED_SYNTAX).find((name) => UNSUPPORTED_SYNTAX[name].test(code));
};

const assertCompatible = ({ sql, params }) => {
  const incompatibility = findSqlIncompatibility(sql, params);
  if (incompatibility) throw new Error(`Not valid on SQLite 3.9 (${incompatibility}): ${sql}`);
};

/** Wraps `sqlClient` so that every statement that a test causes is checked. */
export const addCompatibilityGuard = (sqlClient) => ({
  queryRows: async (sql, params) => {
    assertCompatible({ sql, params });
    return sqlClient.queryRows(sql, params);
  },
  executeBatch: async (statements) => {
    statements.forEach(assertCompatible);
    return sqlClient.executeBatch(statements);
  },
});
