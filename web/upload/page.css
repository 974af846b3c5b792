body {
  background:
    radial-gradient(60rem 26rem at 50% -6rem, var(--accent-tint), transparent) no-repeat,
    var(--background);
}

header,
main {
  max-width: 50rem;
  margin: 0 auto;
  padding: 1.5rem clamp(1rem, 4vw, 1.5rem);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: center;
  justify-content: space-between;
}
main {
  padding-top: 0;
}

.device-status {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  padding: 0.375rem 0.875rem;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
.device-status::before {
  content: '';
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  border-radius: 50%;
  background: var(--success);
}
.device-status.is-unreachable::before {
  background: var(--warning);
}

.uploader {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
}

.drop-zone {
  display: grid;
  gap: 0.5rem;
  justify-items: center;
  padding: clamp(2rem, 12vh, 6rem) 1.25rem;
  border: 1.5px dashed color-mix(in srgb, var(--accent-text) 45%, transparent);
  border-radius: 24px;
  background: var(--surface);
  text-align: center;
  transition:
    border-color 150ms,
    box-shadow 150ms,
    padding 300ms;
}
.drop-zone p {
  color: var(--text-secondary);
  text-wrap: balance;
}
.is-dragging .drop-zone {
  border-color: var(--accent-text);
  border-style: solid;
  box-shadow: 0 0 0 6px var(--accent-tint);
}
.has-uploads .drop-zone {
  padding-block: 1.75rem;
}
.has-uploads .drop-zone h1 {
  font-size: 1.375rem;
}
.has-uploads .posters {
  display: none;
}
.drop-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  justify-content: center;
  margin-top: 0.75rem;
}

.posters {
  --spread: 1;
  display: grid;
  margin-bottom: 1.75rem;
}
.is-dragging .posters {
  --spread: 1.3;
}
.posters span {
  display: grid;
  grid-area: 1 / 1;
  place-items: center;
  width: 6.5rem;
  aspect-ratio: 2 / 3;
  border-radius: 12px;
  box-shadow:
    0 12px 32px #0f0f2352,
    inset 0 0 0 1px #ffffff26;
  transition: transform 300ms;
}
.posters span:nth-child(1) {
  background:
    radial-gradient(circle at 35% 30%, #e0f2fe 0 0.7rem, transparent 0.75rem),
    radial-gradient(90% 40% at 20% 100%, #082f49 98%, transparent),
    radial-gradient(90% 45% at 90% 95%, #155e75 98%, transparent), linear-gradient(#1e40af, #2dd4bf);
  transform: translate(calc(var(--spread) * -4.25rem), 0.5rem) rotate(calc(var(--spread) * -10deg))
    scale(0.88);
}
.posters span:nth-child(2) {
  background:
    radial-gradient(110% 32% at 80% 100%, #4c0519 98%, transparent),
    radial-gradient(circle at 65% 64%, #fef3c7 0 1.25rem, transparent 1.3rem),
    linear-gradient(#be185d, #fb923c 75%);
  transform: translate(calc(var(--spread) * 4.25rem), 0.5rem) rotate(calc(var(--spread) * 10deg)) scale(0.88);
}
.posters span:nth-child(3) {
  z-index: 1;
  background: linear-gradient(160deg, #a78bfa, #7c3aed 45%, #4c1d95);
  color: #ffffff;
}
.posters .icon {
  width: 2.5rem;
  height: 2.5rem;
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 16px;
  background: var(--surface-raised);
  color: var(--warning);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.notice:empty {
  position: absolute;
  padding: 0;
}
.footnote {
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
