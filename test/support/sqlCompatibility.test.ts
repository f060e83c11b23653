import { findSqlIncompatibility } from './sqlCompatibility';

test.each([
  ['INSERT INTO t VALUES (1) ON CONFLICT (a) DO NOTHING', 'upsert'],
  ['DELETE FROM t RETURNING a', 'returning'],
  ['SELECT SUM(a) OVER (ORDER BY b) FROM t', 'window function'],
  ['SELECT a FROM t WHERE b = TRUE', 'boolean literal'],
  ['SELECT a FROM t WHERE (a, b) > (1, 2)', 'row value'],
  ["SELECT json_extract(a, '$.b') FROM t", 'JSON1'],
  ['SELECT IIF(a, 1, 2) FROM t', 'newer function'],
])('rejects %s', (sql, expected) => {
  expect(findSqlIncompatibility(sql)).toBe(expected);
});

test('rejects 1,000 variables', () => {
  const params = new Array(1000).fill(1);
  expect(findSqlIncompatibility(`SELECT ${params.map(() => '?')}`, params)).toBe('more than 999 variables');
});

test('ignores keywords inside string literals', () => {
  expect(findSqlIncompatibility("SELECT 'true or over'")).toBeUndefined();
});
