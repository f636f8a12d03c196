:root {
  color-scheme: light dark;
  --desk: light-dark(#e2e8f0, #05080f);
  background: var(--desk);
  color: light-dark(#0f172a, #f1f5f9);
  font: 14px/1.45 system-ui;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 0;
}

.bezel {
  position: relative;
  padding: 10px;
}

/* Drawn over the app, since Chromium does not round a frame whose content blends. */
.bezel::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 10px solid #1e293b;
  border-radius: 44px;
  outline: 10px solid var(--desk);
  pointer-events: none;
}

#panel {
  display: grid;
  gap: 12px;
  width: 320px;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 15px;
}

section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(white, #162033);
}

label:has(select, [type='text']) {
  display: grid;
  gap: 4px;
}

button,
select,
[type='text'] {
  box-sizing: border-box;
  min-width: 0;
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid light-dark(#64748b, #8494ab);
  border-radius: 8px;
  background: light-dark(white, #162033);
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

a {
  color: light-dark(#115e59, #2dd4bf);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 10px;
}

[role='alert'] {
  color: light-dark(#b91c1c, #fca5a5);
}
