.panel {
  padding: 0 20px 16px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  background: var(--surface);
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}

.panel h1 {
  margin: 20px 0 14px;
  font:
    18px/24px JetBrainsMono-ExtraBold,
    monospace;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.panel h1 span {
  color: var(--accent);
}

.panel details {
  border-top: 1px solid var(--divider);
}

.panel details[open] {
  padding-bottom: 8px;
}

.panel summary {
  display: flex;
  justify-content: space-between;
  padding: 9px 0;
  color: var(--secondary-text);
  font:
    12px/18px JetBrainsMono-Bold,
    monospace;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel summary:hover {
  color: var(--text);
}

.panel summary::after {
  content: '+' / '';
}

.panel [open] > summary::after {
  content: '−' / '';
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}

.row label {
  flex: 1;
}

.panel :is(button, select, textarea, [type='number']),
.panel ::file-selector-button {
  padding: 3px 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--background);
  font: inherit;
}

.panel :is(select, [type='number']) {
  width: 144px;
}

.panel [type='file'] {
  width: 200px;
  color: var(--secondary-text);
  font-size: 11px;
}

.panel :invalid {
  border-color: var(--accent);
  border-style: dashed;
}

.panel textarea {
  width: 100%;
  padding: 8px;
  font-size: 12px;
  resize: vertical;
}

.panel input {
  margin: 0;
  accent-color: var(--accent);
}

.panel [type='range'] {
  width: 104px;
}

.slider-value {
  width: 32px;
  text-align: right;
  white-space: nowrap;
}

.panel [role='switch'] {
  width: 36px;
  height: 20px;
  padding: 3px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  appearance: none;
}

.panel [role='switch']::before {
  display: block;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--secondary-text);
  content: '';
  transition: translate 120ms;
}

.panel [role='switch']:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.panel [role='switch']:checked::before {
  background: var(--background);
  translate: 16px;
}

.links,
.links label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 32px;
}

.buttons,
.phone-selector {
  display: flex;
  gap: 8px;
}

.buttons {
  margin: 8px 0 12px;
}

.panel button {
  flex: 1;
  min-height: 32px;
  font-family: JetBrainsMono-Bold, monospace;
}

.panel button:hover {
  background: var(--divider);
}

.panel button:active {
  background: var(--border);
}

.phone-selector {
  position: sticky;
  top: 8px;
  z-index: 1;
  gap: 0;
  margin-top: 8px;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  box-shadow: 0 -4px 0 10px var(--surface);
}

.panel .phone-selector button {
  border: 0;
  color: var(--secondary-text);
}

.panel .phone-selector button[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}
