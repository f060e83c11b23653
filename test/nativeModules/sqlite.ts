import { NativeModules } from 'react-native';

const TYPED_BINDING_KEYWORDS = ['INSERT', 'UPDATE', 'DELETE'];

/** SQLitePlugin.java binds real types only after these keywords. Otherwise it binds text, and '' for null. */
const bindAsAndroid = (sql, params) => {
  const [keyword] = sql.trim().split(/\s/);
  return TYPED_BINDING_KEYWORDS.includes(keyword.toUpperCase()) ? params : params.map((value) => String(value ?? ''));
};

const executeStatement = ({ sql, params }) => {
  let statement;
  try {
    statement = nativeSqlite.database.prepare(sql, bindAsAndroid(sql, params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  } finally {
    statement?.free();
  }
};

/** The native half of react-native-sqlite-storage. Set `database` to a sql.js database before use. */
export const nativeSqlite = {
  database: null,
  open: jest.fn((_options, onSuccess) => process.nextTick(onSuccess)),
  // As on a device, the statements after a failing one still run.
  backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
    process.nextTick(() => onSuccess(executes.map(executeStatement))),
};

NativeModules.SQLite = nativeSqlite;
