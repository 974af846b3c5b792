.queue-header {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  align-items: baseline;
  justify-content: space-between;
  margin: 0 0.25rem 0.625rem;
}
.queue-header h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
.queue-header p,
.row-detail {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
.queue ul {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  align-items: center;
  padding: 0.75rem 0.75rem 0.75rem 1rem;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  min-height: 2.75rem;
  overflow: hidden;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent-text);
}
.row-tile > * {
  grid-area: 1 / 1;
}
.row-tile img {
  width: 100%;
  aspect-ratio: 2 / 3;
  object-fit: cover;
}
.row-text {
  display: grid;
  flex: 1 1 8rem;
  gap: 0.125rem;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-name {
  font-weight: 600;
  text-align: left;
}
.row-actions {
  display: flex;
  gap: 0.25rem;
  align-items: center;
  margin-left: auto;
}
.row-check {
  display: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0.625rem;
  color: var(--success);
}

.row[data-status='added'] .row-check {
  display: block;
}
.row[data-status='failed'] .row-tile {
  background: color-mix(in srgb, var(--danger) 14%, transparent);
}
.row[data-status='failed'] :is(.row-tile, .row-detail) {
  color: var(--danger);
}
.row[data-status='reconnecting'] .row-detail {
  color: var(--warning);
}

progress {
  width: 100%;
  height: 0.375rem;
  margin: 0.25rem 0;
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 999px;
  background: var(--accent-text);
  transition: width 200ms linear;
}
progress::-moz-progress-bar {
  border-radius: 999px;
  background: var(--accent-text);
}

@media (max-width: 30rem) {
  .row {
    gap: 0.5rem 0.625rem;
    padding: 0.75rem 0.375rem 0.75rem 0.75rem;
  }
  .row-detail {
    font-size: 0.8125rem;
  }
}
