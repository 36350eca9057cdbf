.dev-ui {
  --page: #dfe6ee;
  --card: #ffffff;
  --text: #1f2937;
  --text-secondary: #515a68;
  --border: #d5dce5;
  --hover: #f1f5f9;
  --accent: #0a6e42;
  --accent-fill: #e4f4ec;
  --on-accent: #ffffff;
  --override: #92400e;
  --override-fill: #fff6e5;
  color: var(--text);
  font:
    14px/1.45 Inter_400Regular,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  .dev-ui {
    --page: #0d141f;
    --card: #18212f;
    --text: #e5e9f0;
    --text-secondary: #a5b0c0;
    --border: #2e3a4c;
    --hover: #222d3e;
    --accent: #3dd68c;
    --accent-fill: #14302a;
    --on-accent: #0b1f16;
    --override: #fbbf24;
    --override-fill: #33290f;
  }
}

.dev-ui,
.dev-ui * {
  box-sizing: border-box;
}

.dev-ui :where(h1, h2, p, dl, dd, ol, figure) {
  margin: 0;
}

.dev-ui :where(h1, h2, strong) {
  font-family: Inter_700Bold, system-ui, sans-serif;
  font-weight: normal;
}

.dev-ui :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.dev-button,
.dev-icon-button,
.dev-chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font:
    13px Inter_600SemiBold,
    system-ui,
    sans-serif;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

:where(.dev-button, .dev-icon-button, .dev-chip):hover {
  background: var(--hover);
}

:is(.dev-button, .dev-icon-button, .dev-chip):active {
  opacity: 0.7;
}

.dev-button {
  min-height: 40px;
  padding: 0 10px;
}

.dev-primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
