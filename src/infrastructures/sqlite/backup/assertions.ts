export const assertValid = (condition: boolean, requirement: string): void => {
  if (!condition) throw new Error(`Invalid backup: ${requirement}`);
};

export const assertUnique = (values: readonly unknown[], columnName: string): void =>
  assertValid(new Set(values).size === values.length, `${columnName} must be unique`);
