const MISSING_PROPERTIES = [
  [globalThis, ['TextDecoder', 'Buffer', 'structuredClone', 'crypto']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Set.prototype, ['union', 'intersection', 'difference', 'isSubsetOf']],
  [Object.getPrototypeOf(Object.getPrototypeOf([].values())), ['map', 'filter', 'find', 'some', 'forEach', 'toArray']],
  [Array.prototype, ['toSorted']],
  [Intl, ['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat']],
];

/** Deletes the APIs that Node has and React Native's Hermes lacks. Returns the function that restores them. */
export const removeGlobalsMissingInHermes = () => {
  const properties = MISSING_PROPERTIES.flatMap(([owner, names]) =>
    names.map((name) => ({ owner, name, descriptor: Object.getOwnPropertyDescriptor(owner, name) })),
  ).filter(({ descriptor }) => descriptor);
  for (const { owner, name } of properties) delete owner[name];
  return () => properties.forEach(({ owner, name, descriptor }) => Object.defineProperty(owner, name, descriptor));
};
