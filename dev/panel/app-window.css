/* A page cannot set env(safe-area-inset-*), so the frame sets the padding that reads them. */
.dev-framed [style*='env(safe-area-inset-top)'] {
  padding: 44px 0 20px !important;
}

/*
 * On a phone, a covered stack screen keeps its layout. In a browser it gets `display: none`, where
 * a list measures every row as empty and loses its scroll position.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
  pointer-events: none !important;
}

.dev-app-window * {
  scrollbar-width: none;
}

.dev-message {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 32px;
  background: var(--card);
  text-align: center;
}

.dev-message h1 {
  font-size: 20px;
}

.dev-message p {
  max-width: 340px;
  color: var(--text-secondary);
}

.dev-message a {
  min-height: 48px;
  padding: 0 24px;
  font-size: 15px;
}

.dev-handle {
  position: fixed;
  top: calc(50% - 32px);
  right: 0;
  z-index: 10000;
  width: 14px;
  height: 64px;
  padding: 0 0 0 8px;
  border: 0;
  border-radius: 14px 0 0 14px / 6px 0 0 6px;
  background: #7c8aa0b3 content-box;
  cursor: pointer;
}

.dev-backdrop {
  position: fixed;
  inset: 0;
  z-index: 10000;
  background: #00000073;
}

.dev-drawer {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  display: grid;
  align-content: start;
  gap: 12px;
  width: min(94%, 440px);
  padding: 12px;
  overflow-y: auto;
  background: var(--page);
}

.dev-drawer h1 {
  padding-left: 4px;
  font-size: 18px;
}

.dev-drawer :is(.dev-chip, .dev-icon-button) {
  min-width: 36px;
  min-height: 36px;
  border-radius: 18px;
}

.dev-drawer .dev-group {
  grid-template-columns: 1fr;
}

.dev-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #2b3340;
  box-shadow: 0 8px 24px #00000047;
  color: #ffffff;
  text-align: left;
  cursor: pointer;
  animation: dev-banner 3.5s both;
}

.dev-framed .dev-banner {
  top: 48px;
}

.dev-banner:disabled {
  top: auto;
  bottom: 96px;
  pointer-events: none;
}

.dev-banner strong {
  display: block;
}

@keyframes dev-banner {
  0%,
  100% {
    opacity: 0;
  }
  5%,
  92% {
    opacity: 1;
  }
}
