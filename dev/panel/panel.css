.dev-panel {
  display: grid;
  gap: 12px;
}

.dev-card {
  display: grid;
  gap: 10px;
  padding: 14px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.dev-card h2 {
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.dev-card-header {
  display: flex;
  align-items: center;
  gap: 6px;
}

.dev-card-header > :first-child {
  flex: 1;
}

.dev-card-header > span {
  margin-right: 4px;
  color: var(--text-secondary);
  font-size: 12px;
}

.dev-icon-button {
  width: 28px;
  height: 28px;
  padding: 0;
}

.dev-actions,
.dev-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.dev-actions > * {
  flex: auto;
}

.dev-empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 226px;
  padding: 16px 48px;
  border: 1px dashed var(--border);
  border-radius: 10px;
  color: var(--text-secondary);
  text-align: center;
}

.dev-group {
  display: grid;
  grid-template-columns: 76px 1fr;
}

.dev-group-label {
  font:
    13px/28px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

.dev-chip {
  min-height: 28px;
  padding: 0 10px;
  border-radius: 14px;
  font:
    12px Inter_500Medium,
    system-ui,
    sans-serif;
}

.dev-chip[aria-pressed='true'] {
  border-color: currentcolor;
  background: var(--accent-fill);
  color: var(--accent);
}

.dev-chip-override[aria-pressed='true'] {
  background: var(--override-fill);
  color: var(--override);
}

/* Paper stays light in dark mode, so that a camera can read the code. */
.dev-receipt {
  display: grid;
  grid-template-columns: 1fr 124px;
  overflow: hidden;
  border: 1px solid #e2e0d8;
  border-radius: 10px;
  background: #fffefa;
  color: #1f2937;
  font-size: 13px;
}

.dev-receipt-header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 6px;
  padding: 7px 12px;
  background: #0b1f3a;
  color: #ffffff;
  font-size: 12px;
}

.dev-receipt-header strong {
  flex: 1;
}

.dev-receipt dl {
  padding: 2px 0 10px 12px;
}

.dev-receipt dt {
  margin-top: 8px;
  color: #5b6472;
  font-size: 10px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.dev-receipt dd strong {
  display: block;
}

.dev-receipt figure {
  padding: 4px 8px 8px;
  font-size: 10px;
  text-align: center;
  overflow-wrap: anywhere;
}

.dev-receipt svg {
  display: block;
}
