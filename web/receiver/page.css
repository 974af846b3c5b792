body {
  display: flex;
  flex-direction: column;
  background: radial-gradient(60rem 36rem at 50% 38%, var(--accent-tint), transparent 70%), var(--background);
}
header {
  padding: 1.25rem clamp(1rem, 4vw, 2.5rem);
}
main {
  display: grid;
  flex: 1;
  padding: 0 1rem 4rem;
}

.standby {
  display: grid;
  gap: 1.25rem;
  place-content: center;
  justify-items: center;
  text-align: center;
}
.standby h1 + p {
  max-width: 30rem;
  margin-top: 0.5rem;
  color: var(--text-secondary);
  font-size: 1.125rem;
}

.beacon {
  display: grid;
  place-items: center;
  width: 7rem;
  height: 7rem;
  margin: 4.5rem 0;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 0 0 2rem var(--accent-tint),
    0 0 0 4rem color-mix(in srgb, var(--accent-tint) 45%, transparent),
    0 0 5rem color-mix(in srgb, var(--accent) 60%, transparent);
}
.beacon span {
  width: 3.25rem;
  height: 3.25rem;
  background: #ffffff;
  mask: url('/shared/logo.svg') center / contain;
}

.receiver-name {
  display: inline-flex;
  gap: 0.5rem;
  align-items: center;
  padding: 0.5rem 1rem;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  font-weight: 600;
}
.receiver-name::before {
  content: '';
  width: 0.5rem;
  height: 0.5rem;
  border-radius: 50%;
  background: var(--success);
}
.is-offline .receiver-name::before {
  background: var(--warning);
}

.stage {
  position: fixed;
  inset: 0;
  background: #000000;
  color: #ffffff;
}
.stage video {
  width: 100%;
  height: 100%;
}
.stage video::cue {
  background: #000000b3;
  font-family: Inter, system-ui, sans-serif;
}
.stage-heading {
  position: absolute;
  inset: 0 0 auto;
  padding: 2rem clamp(1rem, 4vw, 2.5rem) 5rem;
  background: linear-gradient(#000000d9, #00000099 50%, transparent);
  pointer-events: none;
  transition: opacity 300ms;
}
.is-playing .stage-heading {
  opacity: 0;
  transition-delay: 3s;
}
.stage-notice {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 1rem;
  place-content: center;
  padding: 1rem;
  pointer-events: none;
}
.stage-notice p {
  padding: 0.75rem 1.25rem;
  border-radius: 16px;
  background: #000000cc;
  text-align: center;
}
.stage-notice button {
  pointer-events: auto;
}
