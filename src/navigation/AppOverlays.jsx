/** App-wide layers, sheets and listeners, drawn above the root stack. */
export function AppOverlays() {
  return <></>;
}
