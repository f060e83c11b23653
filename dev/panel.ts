export type PanelSwitch<Option extends string> = {
  getValue: () => Option;
  addListener: (listener: () => void) => () => void;
};

export const appendToPanel = (element: HTMLElement): void => document.getElementById('panel')?.append(element);

/** Adds a drop-down to the developer panel. Its value defaults to the first option and survives a reload. */
export const addPanelSwitch = <const Option extends string>(
  label: string,
  options: readonly Option[],
): PanelSwitch<Option> => {
  const storageKey = `panel:${label}`;
  const select = document.createElement('select');
  select.ariaLabel = label;
  select.append(
    ...options.map((option) => new window.Option(option, option, false, option === sessionStorage.getItem(storageKey))),
  );
  select.addEventListener('change', () => sessionStorage.setItem(storageKey, select.value));

  const row = document.createElement('label');
  row.append(label, select);
  appendToPanel(row);

  return {
    getValue: () => select.value as Option,
    addListener: (listener) => {
      select.addEventListener('change', listener);
      return () => select.removeEventListener('change', listener);
    },
  };
};
