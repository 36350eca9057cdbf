.dev-page {
  display: grid;
  grid-template: 'guide phone panel' 100% / minmax(0, 270px) auto 430px;
  align-items: center;
  justify-content: center;
  column-gap: clamp(20px, 3.5vw, 56px);
  width: 100%;
  height: 100%;
  padding: 0 16px;
  overflow: clip;
  background: var(--page);
}

.dev-page > main {
  grid-area: phone;
}

.dev-page > aside {
  grid-area: panel;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
  scrollbar-color: var(--border) transparent;
}

.dev-guide {
  display: grid;
  grid-area: guide;
  gap: 20px;
  color: var(--text-secondary);
  font-size: 15px;
}

.dev-guide :is(h1, strong, a) {
  color: var(--text);
}

.dev-brand,
.dev-guide nav {
  display: flex;
  align-items: center;
  gap: 10px;
}

.dev-brand h1 {
  font:
    26px Inter_800ExtraBold,
    system-ui,
    sans-serif;
  letter-spacing: -0.5px;
}

.dev-guide ol {
  display: grid;
  gap: 14px;
  padding: 0;
  list-style: none;
  font-size: 14px;
}

.dev-guide li {
  position: relative;
  padding: 2px 0 0 34px;
}

.dev-guide li::before {
  content: counter(list-item);
  position: absolute;
  top: 0;
  left: 0;
  width: 24px;
  border-radius: 12px;
  background: var(--card);
  color: var(--accent);
  font:
    12px/24px Inter_700Bold,
    system-ui,
    sans-serif;
  text-align: center;
}

.dev-phone {
  position: relative;
  padding: 10px;
  border-radius: 50px;
  background: #0a0e14;
  box-shadow:
    0 0 0 1.5px #465163,
    0 24px 60px #0b1f3a47;
  transform-origin: 0 0;
}

.dev-phone iframe {
  display: block;
  border: 0;
  border-radius: 40px;
  background: #0b1f3a;
}

/* Inverting what lies beneath keeps both readable over light and dark screens. */
.dev-status-bar,
.dev-home-indicator {
  position: absolute;
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.dev-status-bar {
  inset: 12px 36px auto 46px;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 42px;
  font:
    15px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

.dev-status-bar > span {
  flex: 1;
}

.dev-home-indicator {
  inset: auto 140px 17px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

@media (width < 1160px) {
  .dev-page {
    grid-template: 'phone guide' auto 'phone panel' minmax(0, 1fr) / auto minmax(0, 430px);
  }

  .dev-page > aside {
    align-self: start;
  }

  .dev-guide {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 8px;
    padding-top: 16px;
  }

  .dev-guide > :is(p, ol) {
    display: none;
  }

  .dev-brand h1 {
    font-size: 20px;
  }
}

@media (height < 790px) {
  .dev-page .dev-panel {
    zoom: 0.9;
  }
}
