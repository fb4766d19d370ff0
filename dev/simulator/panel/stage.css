.simulator {
  --background: #000;
  --stage: #161618;
  --surface: #0c0c0e;
  --border: #2e2e33;
  --divider: #1f1f23;
  --text: #f4f4f5;
  --secondary-text: #a1a1aa;
  --outline: #71717a;
  --accent: #ff6a1a;

  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) 340px;
  grid-template-rows: 100vh;
  background: var(--stage);
  color: var(--text);
  color-scheme: dark;
  font:
    13px/18px JetBrainsMono-Regular,
    monospace;
}

.simulator *,
.simulator ::before {
  box-sizing: border-box;
}

.simulator :is(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

.simulator :is(button, summary, select, [type='checkbox'], [type='range']) {
  cursor: pointer;
}

.simulator :focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.stage {
  container-type: size;
  display: flex;
  align-items: safe center;
  justify-content: safe center;
  gap: 28px;
  overflow: auto;
}

.phone {
  /* A third of the stage, or the width at which the header, screen and outputs fill its height. */
  --screen-width: clamp(220px, min((100cqw - 112px) / 3, (100cqh - 184px) * 390 / 844), 390px);

  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: var(--screen-width);
}

.phone header {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--secondary-text);
}

.phone header button {
  width: 26px;
  height: 26px;
  padding: 0;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: var(--text);
  font-family: JetBrainsMono-ExtraBold, monospace;
}

.phone[data-selected='true'] header button {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

.screen {
  position: relative;
  aspect-ratio: 390 / 844;
  overflow: clip;
  isolation: isolate;
  border-radius: calc(var(--screen-width) * 0.115);
  background: var(--background);
  box-shadow: 0 0 0 2px #3f3f46;
}

.screen iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}

.screen[data-brightness='minimum'] iframe {
  opacity: 0.55;
}

.background-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 8px;
  border: 0;
  background: rgb(0 0 0 / 88%);
}

.background-cover strong {
  margin: 12px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--stage);
}

.background-cover span {
  color: var(--accent);
}

.outputs {
  font-size: 12px;
}

.indicators {
  display: flex;
  gap: 4px;
  margin-bottom: 8px;
}

.indicator {
  flex: auto;
  padding: 2px 0;
  border: 1px solid var(--border);
  border-radius: 6px;
  color: var(--secondary-text);
  font-size: 11px;
  text-align: center;
  text-transform: uppercase;
}

.indicator[data-on='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--background);
  font-family: JetBrainsMono-Bold, monospace;
}

.outputs dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 12px;
  margin: 0;
}

.outputs dt {
  color: var(--secondary-text);
}

.outputs dd {
  margin: 0;
  overflow: hidden;
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;
}
