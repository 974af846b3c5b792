/** The bars that float above the tabs. Each renders null while it is idle. */
export function TabAccessories() {
  return <></>;
}
