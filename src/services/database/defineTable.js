const toCamelCase = (columnName) => columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
const toSnakeCase = (fieldName) => fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function memoize(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

/** Selects the values of a JSON array parameter: `WHERE id IN ${JSON_VALUES}` takes any number of ids. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/**
 * Maps between a table's snake_case rows and camelCase records. Fields named `is…` or `has…` are booleans.
 * Field names become SQL, so a record's keys must come from code, never from input.
 *
 * @param {string} tableName
 * @param {{ jsonFields?: string[], booleanFields?: string[] }} [options]
 */
export function defineTable(tableName, { jsonFields = [], booleanFields = [] } = {}) {
  const describeField = memoize((name) => {
    const fieldName = toCamelCase(name);
    return {
      fieldName,
      isJson: jsonFields.includes(fieldName),
      isBoolean: /^(is|has)[A-Z]/.test(fieldName) || booleanFields.includes(fieldName),
    };
  });
  const listColumns = memoize((fieldList) => toSnakeCase(fieldList));
  const listPlaceholders = memoize((fieldList) => fieldList.replace(/\w+/g, '?'));
  const listAssignments = memoize((fieldList) => toSnakeCase(fieldList).replace(/\w+/g, '$& = ?'));

  function toRecord(row) {
    const record = {};
    for (const columnName in row) {
      const { fieldName, isJson, isBoolean } = describeField(columnName);
      const value = row[columnName];
      if (isBoolean) record[fieldName] = value === 1;
      else record[fieldName] = isJson && value !== null ? JSON.parse(value) : value;
    }
    return record;
  }

  function toParameters(record) {
    return Object.keys(record).map((fieldName) => {
      const value = record[fieldName] ?? null;
      if (value !== null && describeField(fieldName).isJson) return JSON.stringify(value);
      return typeof value === 'boolean' ? Number(value) : value;
    });
  }

  return {
    toRecord,

    async selectAll(executor, sql, parameters) {
      return (await executor.all(sql, parameters)).map(toRecord);
    },

    async selectOne(executor, sql, parameters) {
      const row = await executor.get(sql, parameters);
      return row && toRecord(row);
    },

    /** @param {'ABORT' | 'IGNORE' | 'REPLACE'} [conflictResolution] */
    insert(executor, record, conflictResolution) {
      const fieldList = Object.keys(record).join(', ');
      const verb = conflictResolution ? `INSERT OR ${conflictResolution}` : 'INSERT';
      const sql = `${verb} INTO ${tableName} (${listColumns(fieldList)}) VALUES (${listPlaceholders(fieldList)})`;
      return executor.run(sql, toParameters(record));
    },

    /** Sets the fields of `patch` on the row whose `id` column equals `id`. */
    update(executor, id, patch) {
      const sql = `UPDATE ${tableName} SET ${listAssignments(Object.keys(patch).join(', '))} WHERE id = ?`;
      return executor.run(sql, [...toParameters(patch), id]);
    },
  };
}
