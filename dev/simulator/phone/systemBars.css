:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  background: #000;
  color-scheme: dark;
  scrollbar-width: none;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this sizes the element that measures those values. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  direction: ltr;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  color: #f4f4f5;
  font: 14px JetBrainsMono-Bold;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
}

/* Generated content, so that text locators in tests match the app's text only. */
.status-bar span::before {
  content: attr(data-text);
}

.home-indicator {
  width: 134px;
  height: min(5px, var(--inset-bottom));
  margin: 0 auto 8px;
  border-radius: 3px;
  background: currentcolor;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
