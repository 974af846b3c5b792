import { createStore } from 'zustand/vanilla';

/**
 * Creates the registry behind the dev menu. Fakes add switches and actions to it, and Playwright
 * drives it as `window.kinora.controls`.
 */
export function createDevControls() {
  const store = createStore(() => ({}));
  const switches = [];
  const actions = [];
  const overlays = [];
  const fakes = {};

  return {
    /** Switch values by id. */
    store,
    switches,
    actions,
    overlays,
    fakes,
    /** @param {{ id: string, label: string, onChange?: (isOn: boolean) => void }} definition */
    addSwitch: (definition) => switches.push(definition),
    /** @param {{ id: string, label: string, run: (services: object) => any }} definition */
    addAction: (definition) => actions.push(definition),
    /** Mounts `Component` above the app, in the dark theme. It renders null while idle. */
    addOverlay: (Component) => overlays.push(Component),
    /** Makes `value` reachable as `window.kinora.fakes[name]`. */
    expose: (name, value) => Object.assign(fakes, { [name]: value }),
    isOn: (id) => Boolean(store.getState()[id]),
    setSwitch(id, isOn) {
      const definition = switches.find((candidate) => candidate.id === id);
      if (!definition) throw new Error(`Unknown dev switch: id=${id}`);
      store.setState({ [id]: isOn });
      return definition.onChange?.(isOn);
    },
  };
}
