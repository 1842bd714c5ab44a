.workbench {
  color-scheme: light dark;
  --background: light-dark(#ebe3ce, #0e0d0a);
  --surface: light-dark(#fffbf1, #24221b);
  --control: light-dark(#f0e9d6, #353226);
  --text: light-dark(#1c1a14, #f5f0e1);
  --text-secondary: light-dark(#625c4b, #b3ac96);
  --primary: #f7a93b;
  --bold-font: Figtree_700Bold, system-ui, sans-serif;

  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Figtree_500Medium,
    system-ui,
    sans-serif;
}

.phone-frame {
  position: relative;
  flex: none;
  align-self: center;
  overflow: hidden;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #000;
  border-radius: 54px;
  background: #000;
  box-shadow:
    0 0 0 2px #4a463a,
    0 20px 50px #0005;
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  background: #15140fd9;
  color: #f5f0e1;
  font: 17px var(--bold-font);
}

.panel {
  flex: 0 1 740px;
  align-content: safe center;
  overflow-y: auto;
  padding: 16px 0;
}

.panel header,
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel :is(h1, h2, h3, p) {
  margin: 0;
}

.panel h1 {
  margin-right: auto;
  font: 22px/36px var(--bold-font);
}

.panel :is(h2, h3, time) {
  color: var(--text);
  font: 15px/20px var(--bold-font);
  font-variant-numeric: tabular-nums;
}

.panel p {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

.panel [role='alert'] {
  order: 1;
  flex-basis: 100%;
  color: light-dark(#b81d24, #ff8f8a);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 12px;
}

.panel-section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.panel article {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding-top: 8px;
  border-top: 1px solid var(--control);
}

.panel :is(button, a, select) {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: var(--text);
  font: 13px/18px var(--bold-font);
  text-decoration: none;
  cursor: pointer;
}

.panel header :is(button, a) {
  background: var(--surface);
}

.panel-buttons button {
  flex: auto;
}

.panel :is(button:enabled, a):hover {
  filter: brightness(0.95);
}

.panel button.primary:enabled {
  background: var(--primary);
  color: #231602;
}

.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}

.panel-row input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px 24px no-repeat
    #9a9587;
  cursor: pointer;
  transition: background 0.15s;
}

.panel-row input:checked {
  background-color: var(--primary);
  background-position: right;
}

.position-picker {
  border-radius: 14px;
  background: var(--control);
  cursor: crosshair;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.position-picker .streets {
  stroke: light-dark(#cdc2a4, #5b5644);
  stroke-width: 4;
}

.position-picker .route {
  stroke: #f58a07;
  stroke-width: 12;
}

.position-picker circle {
  fill: #2563c9;
  stroke: #fff;
  stroke-width: 7;
}
