.workbench {
  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  padding: 0 40px;
  background: #eaeae6;
  color: #0b0b0b;
  font:
    13px/18px Inter_400Regular,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

.workbench-phone {
  flex: none;
}

.workbench iframe {
  border: 0;
  background: #fff;
  box-shadow:
    0 0 0 10px #0b0b0b,
    0 24px 64px rgb(0 0 0 / 30%);
  transform-origin: top left;
}

.workbench aside {
  flex: 0 1 700px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}

.workbench header {
  display: flex;
  align-items: end;
  justify-content: space-between;
  margin-bottom: 16px;
}

.workbench :is(h1, h2, strong) {
  display: block;
  margin: 0;
  color: #0b0b0b;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.workbench h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.8px;
}

.workbench h2 {
  font-size: 17px;
  letter-spacing: -0.4px;
}

.workbench-sections {
  columns: 320px;
  column-gap: 12px;
}

.workbench section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
  break-inside: avoid;
}

.workbench :is(p, span) {
  margin: 0;
  color: #5c5c5c;
}

.workbench :is(button, a, input) {
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: #f4f4f2;
  color: inherit;
  font: inherit;
  text-decoration: none;
  white-space: nowrap;
}

.workbench :is(button, a):hover {
  background: #e2e2df;
  cursor: pointer;
}

.workbench button[aria-pressed='true'] {
  background: #0b0b0b;
  color: #fff;
}

.workbench :is(.row, .wrap, .toggle) {
  display: flex;
  gap: 6px;
  align-items: center;
}

.workbench .wrap {
  flex-wrap: wrap;
}

.workbench .row > :not(button) {
  flex: 1;
  min-width: 0;
}

.workbench .row input {
  border-radius: 10px;
  background: none;
  box-shadow: inset 0 0 0 1px #d4d4d2;
}

.workbench .choice > div {
  display: flex;
  margin-top: 4px;
  border-radius: 16px;
  background: #f4f4f2;
}

.workbench .choice button {
  flex: auto;
}

.workbench .toggle {
  justify-content: space-between;
}

.workbench .toggle input {
  width: 40px;
  height: 24px;
  margin: 0;
  padding: 0;
  background: radial-gradient(circle, #fff 9.5px, transparent 10px) left / 24px no-repeat #d4d4d2;
  appearance: none;
  transition: background 150ms;
  cursor: pointer;
}

.workbench .toggle input:checked {
  background-color: #1a7547;
  background-position: right;
}
